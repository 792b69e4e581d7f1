import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { ROOT_DIRECTORY } from './server-process';

const PREVIEW_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/browser-preview/dist');

export type PreviewServer = { url: string; stop: () => void };

/** Serves the browser preview's production export on loopback. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const handleRequest = sirv(PREVIEW_EXPORT_DIRECTORY, { single: true, dotfiles: true });
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
