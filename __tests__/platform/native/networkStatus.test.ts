import { createNetworkStatus } from '../../../src/platform/native/networkStatus';

let mockEmitState: (state: { isConnected: boolean | null }) => void;
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: typeof mockEmitState) => (mockEmitState = listener),
}));

const lifecycle = { subscribe: () => () => undefined };

test('an unknown connection state counts as online', () => {
  const network = createNetworkStatus(lifecycle);

  mockEmitState({ isConnected: null });

  expect(network.isOnline()).toBe(true);
});

test('notifies once for each change', () => {
  const network = createNetworkStatus(lifecycle);
  const observedValues: boolean[] = [];
  network.subscribe(() => observedValues.push(network.isOnline()));

  [true, false, false, true].forEach(isConnected => mockEmitState({ isConnected }));

  expect(observedValues).toEqual([false, true]);
});
