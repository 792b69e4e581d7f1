// Adds sw.js to the export in dist/. It precaches every file, so the kiosk starts offline.
import { generateSW } from 'workbox-build';

const { count, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,ttf}'],
  // The default ignores node_modules, which is part of the fonts' exported paths.
  globIgnores: [],
  swDest: 'dist/sw.js',
  navigateFallback: 'index.html',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // The app is one bundle, so a running page needs nothing from the release that is replaced.
  skipWaiting: true,
  clientsClaim: true,
});

if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('\n')}`);
console.log(`dist/sw.js precaches ${count} files`);
