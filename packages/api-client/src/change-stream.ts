import { createParser } from 'eventsource-parser';

import { computeBackoffMs } from './backoff';
import { isInvalidTokenError, readResponseError } from './errors';
import type { KioskChangeEvent } from './schema.generated';

/** The server pings every 15 s, so this is two missed pings plus a margin. */
const IDLE_TIMEOUT_MS = 40_000;
const RECONNECT_BACKOFF = { baseMs: 2_000, maxMs: 30_000 };

export type KioskChange = KioskChangeEvent;

interface ChangeStreamOptions<Change> {
  url: string;
  token: string;
  /** Called for every event. The server sends the first one on connect. */
  onChange: (change: Change) => void;
  /** Called after each connection that failed, ended or missed its pings. */
  onDisconnect: () => void;
  /** Called when the API refuses the token. The stream does not reconnect after that. */
  onUnauthorized: () => void;
}

/** Reads one connection until it ends. Aborts `controller` when the connection goes idle. */
async function readConnection(
  { url, token }: { url: string; token: string },
  controller: AbortController,
  onData: (data: string) => void,
): Promise<void> {
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();

  try {
    const response = await fetch(url, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: controller.signal,
    });
    const isEventStream = response.headers.get('Content-Type')?.startsWith('text/event-stream');
    if (!response.ok || !isEventStream || !response.body) {
      throw await readResponseError(response);
    }

    const parser = createParser({ onEvent: (event) => onData(event.data) });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}

/** Keeps a server-sent event stream open until the returned function is called. */
export function openChangeStream<Change extends KioskChange>(
  options: ChangeStreamOptions<Change>,
): () => void {
  let isClosed = false;
  let failureCount = 0;
  let controller: AbortController;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleData(data: string): void {
    if (!isClosed) {
      failureCount = 0;
      options.onChange(JSON.parse(data) as Change);
    }
  }

  function handleConnectionEnd(error?: unknown): void {
    if (isClosed) {
      return;
    }
    if (isInvalidTokenError(error)) {
      options.onUnauthorized();
      return;
    }
    failureCount += 1;
    reconnectTimer = setTimeout(openConnection, computeBackoffMs(failureCount, RECONNECT_BACKOFF));
    options.onDisconnect();
  }

  function openConnection(): void {
    controller = new AbortController();
    readConnection(options, controller, handleData).then(handleConnectionEnd, handleConnectionEnd);
  }

  openConnection();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    controller.abort();
  };
}
