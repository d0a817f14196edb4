import { webSocket } from './webSocket';

const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
let nativeSocket, socket;

beforeEach(() => {
  nativeSocket = { readyState: 0, close: jest.fn() };
  global.WebSocket = Object.assign(
    jest.fn(() => nativeSocket),
    { OPEN: 1 },
  );
  socket = webSocket.connect('wss://api.test/live', listeners);
});

it("reports a message's text", () => {
  nativeSocket.onmessage({ data: '{}' });
  expect(listeners.onMessage).toHaveBeenCalledWith('{}');
});

it('reports the close code', () => {
  nativeSocket.onclose({ code: 4401 });
  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

it('closes an open socket without reporting it', () => {
  nativeSocket.readyState = 1;
  socket.close();
  nativeSocket.onclose?.({ code: 1000 });
  expect(nativeSocket.close).toHaveBeenCalled();
  expect(listeners.onClose).not.toHaveBeenCalled();
});

it('closes a connecting socket once it opens', () => {
  socket.close();
  nativeSocket.onopen();
  expect(nativeSocket.close).toHaveBeenCalledTimes(1);
  expect(listeners.onOpen).not.toHaveBeenCalled();
});
