/** Fails if an exported phone bundle contains development code. Run after `expo export`. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './processes/server-process';

const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/host/dist/_expo/static/js');
const DEVELOPMENT_SOURCE = /(^|\/)(dev|e2e|benchmarks|test-support)\/|\.test\.tsx?$/;

function listProjectSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    })
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(ROOT_DIRECTORY, ''));
}

for (const platform of ['ios', 'android']) {
  const sources = listProjectSources(platform);
  if (!sources.some((source) => source.endsWith('apps/host/root.tsx'))) {
    throw new Error(`The ${platform} source map does not list apps/host/root.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} project files, and none from dev/.`);
}
