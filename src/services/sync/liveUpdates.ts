import type { Socket, Transport } from '../../platform/network';
import { getRetryDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
/** The server sends a message at least every 20 s, so a longer silence is a dead connection. */
const SILENCE_TIMEOUT_MS = 50_000;

interface LiveUpdateOptions {
  apiBaseUrl: string;
  transport: Transport;
  getToken(): string | null;
  /** Receives the account's version on connection, after each change and as a heartbeat. */
  onVersion(version: number): void;
  onUnauthorized(): void;
}

/** Keeps a WebSocket open between `start` and `stop`, reconnecting with backoff. */
export class LiveUpdates {
  private socket: Socket | null = null;
  /** The silence timeout while a socket exists, the reconnection delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveUpdateOptions) {}

  start(): void {
    if (this.socket) {
      return;
    }
    const { apiBaseUrl, transport, getToken, onVersion, onUnauthorized } = this.options;
    const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/live`;
    const socket: Socket = transport.openSocket(url, {
      onOpen: () => {
        if (this.socket === socket) {
          socket.send(getToken() ?? '');
        }
      },
      onMessage: text => {
        if (this.socket === socket) {
          this.failureCount = 0;
          this.setTimer(() => this.reconnect(), SILENCE_TIMEOUT_MS);
          onVersion((JSON.parse(text) as { version: number }).version);
        }
      },
      onClose: code => {
        if (this.socket === socket) {
          this.reconnect();
          if (code === UNAUTHORIZED_CLOSE_CODE) {
            onUnauthorized();
          }
        }
      },
    });
    this.socket = socket;
    this.setTimer(() => this.reconnect(), SILENCE_TIMEOUT_MS);
  }

  stop(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.close();
  }

  private reconnect(): void {
    this.stop();
    this.setTimer(() => this.start(), getRetryDelayMs(++this.failureCount));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
