import { transport } from '../../../src/platform/native/transport';

function openTestSocket() {
  const webSocket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { webSocket, handlers, socket: transport.openSocket('ws://127.0.0.1/sync', handlers) };
}

test('reports an opened connection', () => {
  const { webSocket, handlers } = openTestSocket();

  webSocket.onopen();

  expect(handlers.onOpen).toHaveBeenCalledTimes(1);
});

test('passes on the text of a message', () => {
  const { webSocket, handlers } = openTestSocket();

  webSocket.onmessage({ data: '{"cursor":7}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"cursor":7}');
});

test.each([
  { code: 4401, expectedCode: 4401 },
  { code: undefined, expectedCode: 1006 },
])('reports close code $code as $expectedCode', ({ code, expectedCode }) => {
  const { webSocket, handlers } = openTestSocket();

  webSocket.onclose({ code });

  expect(handlers.onClose).toHaveBeenCalledWith(expectedCode);
});

test('sends text on the connection', () => {
  const { webSocket, socket } = openTestSocket();

  socket.send('ping');

  expect(webSocket.send).toHaveBeenCalledWith('ping');
});

test('closes the connection', () => {
  const { webSocket, socket } = openTestSocket();

  socket.close();

  expect(webSocket.close).toHaveBeenCalledTimes(1);
});
