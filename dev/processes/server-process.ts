import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const KIOSK_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/kiosk/dist');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const STARTUP_TIMEOUT_MS = 90_000;
const HEALTH_POLL_INTERVAL_MS = 100;

/** Returns `preferredPort` if it is free, and otherwise a port that the system assigns. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const listener = createServer().listen(preferredPort);
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort();
  }
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Polls `url` until it answers with a 2xx status. Throws if `child` exits first. */
export async function waitUntilReachable(url: string, child?: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (child && hasExited(child)) throw new Error(`The process exited before ${url} answered`);
    // A pooled connection would fail the caller's next request if the server had closed it by then.
    const response = await fetch(url, { headers: { Connection: 'close' } }).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** A Python API server on loopback that tests and benchmarks can stop and start on one port. */
export class ServerProcess {
  readonly url: string;
  /** Everything that the server has written to stdout and stderr. */
  output = '';
  private child: ChildProcess | null = null;

  constructor(
    private readonly port: number,
    private readonly pythonArguments: string[],
    private readonly environment: Record<string, string> = {},
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Starts the server unless it is running, and waits for its health check. */
  async start(): Promise<void> {
    if (this.child) return;
    const child = spawn(PYTHON_PATH, [...this.pythonArguments, '--port', String(this.port)], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PYTHONUNBUFFERED: '1', ...this.environment },
    });
    this.child = child;
    child.stdout.on('data', (chunk: Buffer) => (this.output += chunk));
    child.stderr.on('data', (chunk: Buffer) => (this.output += chunk));
    try {
      await waitUntilReachable(`${this.url}/health`, child);
    } catch (cause) {
      await this.stop('SIGKILL');
      throw new Error(`The server did not start:\n${this.output}`, { cause });
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const { child } = this;
    this.child = null;
    if (!child || hasExited(child)) return;
    child.kill(signal);
    await once(child, 'exit');
  }
}

/** Starts `python -m dev.main` with `devArguments` on a free port. */
export async function startDevServer(
  devArguments: string[],
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const pythonArguments = ['-m', 'dev.main', ...devArguments];
  const server = new ServerProcess(await findFreePort(), pythonArguments, environment);
  await server.start();
  return server;
}
