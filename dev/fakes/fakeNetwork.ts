import type { NetworkStatus, Transport } from '../../src/platform/network';
import { fakeSettings } from './fakeSettings';

const ABNORMAL_CLOSURE_CODE = 1006;

export const fakeNetwork: NetworkStatus = {
  isOnline: () => fakeSettings.getState().isOnline,
  subscribe(listener) {
    let wasOnline = fakeNetwork.isOnline();
    return fakeSettings.subscribe(() => {
      if (fakeNetwork.isOnline() !== wasOnline) {
        wasOnline = !wasOnline;
        listener();
      }
    });
  },
};

let lastAuthorization = '';

/** Returns the app's most recent Authorization header, for the dev server's per-user switches. */
export function getLastAuthorization(): string {
  return lastAuthorization;
}

/** The browser's transport, which fails while the fake network is offline. */
export const fakeTransport: Transport = {
  async fetch(request) {
    if (!fakeNetwork.isOnline()) {
      throw new TypeError('Network request failed');
    }
    lastAuthorization = request.headers.get('Authorization') ?? lastAuthorization;
    return fetch(request);
  },
  openSocket(url, handlers) {
    if (!fakeNetwork.isOnline()) {
      setTimeout(() => handlers.onClose(ABNORMAL_CLOSURE_CODE));
      return { send() {}, close() {} };
    }
    const socket = new WebSocket(url);
    const unsubscribe = fakeNetwork.subscribe(() => socket.close());
    socket.onopen = handlers.onOpen;
    socket.onmessage = event => handlers.onMessage(String(event.data));
    socket.onclose = event => {
      unsubscribe();
      handlers.onClose(event.code);
    };
    return socket;
  },
};
