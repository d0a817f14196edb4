import type { LiveMessage } from '../../src/api/LiveConnection';
import type { Socket, SocketListeners, WebSocketAdapter } from '../../src/platform/adapters';

/** A socket stays connecting until the test opens it. */
export class FakeSocket implements Socket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly listeners: SocketListeners,
  ) {}

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  emitMessage(message: LiveMessage): void {
    this.listeners.onMessage(JSON.stringify(message));
  }
}

export class FakeWebSocket implements WebSocketAdapter {
  readonly sockets: FakeSocket[] = [];

  connect(url: string, listeners: SocketListeners): Socket {
    const socket = new FakeSocket(url, listeners);
    this.sockets.push(socket);
    return socket;
  }
}
