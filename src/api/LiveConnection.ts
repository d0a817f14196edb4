import noop from 'lodash/noop';

import type { Adapters } from '../platform/adapters';

import { ApiError } from './ApiError';
import type { TokenManager } from './TokenManager';
import type { Schemas } from './types';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat after 25 idle seconds.
const IDLE_TIMEOUT_MS = 40_000;

export type LiveMessage = Schemas['LiveMessage'];

/** Keeps the WebSocket at `/live` open from `start` to `stop`. Each connection begins with a `ready` message. */
export class LiveConnection {
  private isStopped = false;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private closeSocket: () => void = noop;

  constructor(
    private readonly adapters: Pick<Adapters, 'apiUrl' | 'webSocket'>,
    private readonly tokenManager: Pick<TokenManager, 'runAuthorized'>,
    private readonly onMessage: (message: LiveMessage) => void,
  ) {}

  async start(): Promise<void> {
    // A failed token refresh is retried like any other failure; an expired session stops the connection.
    await this.tokenManager.runAuthorized(accessToken => this.receiveMessages(accessToken)).catch(noop);
    if (!this.isStopped) {
      const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++, MAX_RECONNECT_DELAY_MS);
      // The jitter spreads the clients' reconnections after a server restart.
      this.reconnectTimer = setTimeout(() => this.start(), delayMs * (0.5 + Math.random() / 2));
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.closeSocket();
  }

  /** Settles when the socket closes. Rejects with status 401 if the server refused `accessToken`. */
  private receiveMessages(accessToken?: string): Promise<void> {
    if (this.isStopped || !accessToken) {
      return Promise.resolve();
    }
    return new Promise((resolve, reject) => {
      const closeSocket = (closeCode?: number): void => {
        clearTimeout(idleTimer);
        socket.close();
        return closeCode === UNAUTHORIZED_CLOSE_CODE ? reject(new ApiError(401)) : resolve();
      };
      let idleTimer = setTimeout(() => closeSocket(), IDLE_TIMEOUT_MS);
      const socket = this.adapters.webSocket.connect(`${this.adapters.apiUrl.replace(/^http/, 'ws')}/live`, {
        onOpen: () => socket.send(JSON.stringify({ accessToken } satisfies Schemas['LiveAuthentication'])),
        onMessage: text => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(() => closeSocket(), IDLE_TIMEOUT_MS);
          this.failureCount = 0;
          this.onMessage(JSON.parse(text));
        },
        onClose: closeSocket,
      });
      this.closeSocket = closeSocket;
    });
  }
}
