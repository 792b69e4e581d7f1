/** `npm run dev`: starts the server, the phone's bundler, its browser preview and the kiosk. */
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import concurrently from 'concurrently';

import {
  findFreePort,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  waitUntilReachable,
} from './processes/server-process';

const SERVER_SETUP_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return external?.address ?? 'localhost';
}

async function startAll(): Promise<void> {
  const apiPort = await findFreePort(8000);
  const phonePort = await findFreePort(8081);
  const previewPort = await findFreePort(8082);
  const kioskPort = await findFreePort(8083);
  const networkAddress = findNetworkAddress();

  const createBundlerCommand = (name: string, directory: string, port: number) => ({
    name,
    command: `npx expo start --port ${port}`,
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: {
      EXPO_PUBLIC_API_PORT: String(apiPort),
      // Expo's start-up checks need the internet, and nothing in development depends on them.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });

  const { result } = concurrently(
    [
      {
        name: 'server',
        // Listens on every interface, so that a phone or TV on the same network can connect.
        command: `.venv/bin/python -m dev.main --host 0.0.0.0 --port ${apiPort} --kiosk-port ${kioskPort}`,
        cwd: SERVER_DIRECTORY,
        env: { PYTHONUNBUFFERED: '1' },
      },
      createBundlerCommand('phone', 'apps/host', phonePort),
      createBundlerCommand('preview', 'dev/browser-preview', previewPort),
      createBundlerCommand('kiosk', 'apps/kiosk', kioskPort),
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await Promise.all([
    waitUntilReachable(`http://localhost:${apiPort}/health`),
    ...[phonePort, previewPort, kioskPort].map((port) =>
      waitUntilReachable(`http://localhost:${port}/status`),
    ),
  ]);
  console.log(`
  Porchlight is running. Ctrl-C stops everything.

  Phone (Expo Go)   exp://${networkAddress}:${phonePort}
  Browser preview   http://localhost:${previewPort}
  TV                http://localhost:${kioskPort}  (on a TV: http://${networkAddress}:${kioskPort})
  API               http://localhost:${apiPort}
  Demo login        demo@example.com / porchlight-demo
`);
}

if (existsSync(PYTHON_PATH)) {
  void startAll();
} else {
  console.error(`The server's packages are not installed. Run:\n\n  ${SERVER_SETUP_COMMAND}\n`);
  process.exitCode = 1;
}
