import type { Transport } from '../network';

const ABNORMAL_CLOSURE_CODE = 1006;

export const transport: Transport = {
  fetch: request => fetch(request),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(String(event.data));
    // A failed connection also dispatches "close", so "error" needs no handler.
    socket.onclose = event => handlers.onClose(event.code ?? ABNORMAL_CLOSURE_CODE);
    return { send: text => socket.send(text), close: () => socket.close() };
  },
};
