import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';

import {
  findFreePort,
  KIOSK_EXPORT_DIRECTORY,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  ServerProcess,
} from './server-process';

export const TRANSLATOR_API_KEY = 'translator-key';

const PHOTON_LAGOS = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [-8.673, 37.1028] },
  properties: { osm_type: 'R', osm_id: 1, name: 'Lagos', country: 'Portugal', countrycode: 'PT' },
};

export interface Listener {
  url: string;
  close: () => void;
}

async function listenOnLoopback(server: Server, scheme: string): Promise<Listener> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `${scheme}://127.0.0.1:${port}`, close: () => server.close() };
}

function startJsonServer(respond: (request: IncomingMessage) => Promise<[number, object]>) {
  const server = createServer(async (request, response) => {
    const [status, body] = await respond(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  return listenOnLoopback(server, 'http');
}

/** Speaks LibreTranslate's `POST /translate`, and prefixes each text with `(target)`. */
export function startLibreTranslateStandIn(getDelayMs = (): number => 0): Promise<Listener> {
  return startJsonServer(async (request) => {
    if (request.url !== '/translate') return [404, { error: 'Not Found' }];
    const body = (await json(request)) as { q: string[]; target: string; api_key?: string };
    if (body.api_key !== TRANSLATOR_API_KEY) return [403, { error: 'Invalid API key' }];
    await sleep(getDelayMs());
    return [200, { translatedText: body.q.map((line) => `(${body.target}) ${line}`) }];
  });
}

/** Speaks Photon's `GET /api`, and knows one city. */
export function startPhotonStandIn(): Promise<Listener> {
  return startJsonServer(async (request) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const query = searchParams.get('q')?.toLowerCase();
    if (pathname !== '/api' || !query) return [400, { message: 'q parameter is required' }];
    const features = 'lagos'.startsWith(query) ? [PHOTON_LAGOS] : [];
    return [200, { type: 'FeatureCollection', features }];
  });
}

/** Accepts mail over SMTP and appends each raw message to `messages`. */
export function startSmtpListener(messages: string[]): Promise<Listener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, acknowledge) => {
      messages.push(await text(stream));
      acknowledge();
    },
  });
  return listenOnLoopback(smtpServer.server, 'smtp');
}

/** Migrates the database and starts the server with the commands of docs/deployment.md. */
export async function startProductionServer(
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const environment = {
    PORCHLIGHT_SECRET_KEY: randomBytes(32).toString('hex'),
    PORCHLIGHT_MAIL_FROM: 'Porchlight <porchlight@example.com>',
    PORCHLIGHT_KIOSK_DIRECTORY: KIOSK_EXPORT_DIRECTORY,
    ...settings,
  };
  execFileSync(PYTHON_PATH, ['-m', 'alembic', 'upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'pipe',
  });
  const uvicornArguments = ['-m', 'uvicorn', '--factory', 'porchlight.main:create_production_app'];
  const server = new ServerProcess(await findFreePort(), uvicornArguments, environment);
  await server.start();
  return server;
}
