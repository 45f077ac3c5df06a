import type { EventCredentials, LiveEvent } from '@/lib/api/schema';
import { parseJson } from '@/lib/json';

const CLOSE_UNAUTHENTICATED = 4401;
const CLOSE_FORBIDDEN = 4403;
const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

interface ConnectionOptions {
  apiUrl: string;
  credentials: EventCredentials;
  onEvent: (event: LiveEvent) => void;
  /** The connection dropped or could not be opened. Another attempt follows. */
  onInterrupted: () => void;
  onSessionRevoked: () => void;
  onActingRefused: () => void;
}

/** Exponential backoff. The jitter spreads out the reconnections after a server restart. */
export function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to `/events` open. Returns a function that closes it permanently. */
export function connectToEvents(options: ConnectionOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(message: MessageEvent<string>): void {
    const event = parseJson<LiveEvent>(message.data);
    if (!event) return;
    failureCount = 0;
    options.onEvent(event);
  }

  function handleClose({ code }: CloseEvent): void {
    if (code === CLOSE_UNAUTHENTICATED) return options.onSessionRevoked();
    if (code === CLOSE_FORBIDDEN) return options.onActingRefused();
    reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
    options.onInterrupted();
  }

  function openSocket(): void {
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = (): void => socket.send(JSON.stringify(options.credentials));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
