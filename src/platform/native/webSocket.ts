import type { WebSocketAdapter } from '../adapters';

const ABNORMAL_CLOSE_CODE = 1006;

export const webSocket: WebSocketAdapter = {
  connect(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => onOpen();
    socket.onmessage = event => onMessage(event.data);
    socket.onclose = event => onClose(event.code ?? ABNORMAL_CLOSE_CODE);
    return {
      send: text => socket.send(text),
      close() {
        socket.onmessage = null;
        socket.onclose = null;
        // On Android, close() has no effect before the handshake ends.
        socket.onopen = () => socket.close();
        if (socket.readyState === WebSocket.OPEN) {
          socket.close();
        }
      },
    };
  },
};
