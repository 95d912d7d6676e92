import type { Unsubscribe } from '../platform/observable';

const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 10_000;
/** The server sends a message each minute. A mobile connection can drop without a close event. */
const IDLE_TIMEOUT_MS = 150_000;

export interface ReconnectingSocketOptions {
  url: string;
  protocol: string;
  onMessage: (text: string) => void;
}

/** Keeps a receive-only WebSocket open, with exponential backoff. Returns a function to close it. */
export function openReconnectingSocket({
  url,
  protocol,
  onMessage,
}: ReconnectingSocketOptions): Unsubscribe {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    const closingSocket = socket;
    closingSocket.onmessage = null;
    closingSocket.onclose = null;
    // On Android, `close` does nothing to a socket that is still connecting.
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.close();
  }

  function scheduleReconnection(): void {
    closeSocket();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads the reconnections of all phones after a server restart.
    restartTimer(openSocket, maxDelayMs * (0.5 + Math.random() / 2));
  }

  function openSocket(): void {
    socket = new WebSocket(url, [protocol]);
    socket.onclose = scheduleReconnection;
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
      onMessage(String(data));
    };
    restartTimer(scheduleReconnection, CONNECT_TIMEOUT_MS);
  }

  openSocket();
  return closeSocket;
}
