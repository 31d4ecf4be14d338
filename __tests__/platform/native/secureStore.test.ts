import { secureStore } from '../../../src/platform/native/secureStore';

interface KeychainOptions {
  service: string;
  accessible?: string;
}

const mockItems = new Map<string, { password: string; accessible?: string }>();
const mockIsWritable = jest.fn(() => true);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: async ({ service }: KeychainOptions) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({ service }: KeychainOptions) => mockItems.delete(service),
  setGenericPassword: async (_: string, password: string, options: KeychainOptions) =>
    mockIsWritable() &&
    mockItems.set(options.service, { password, accessible: options.accessible }),
}));

beforeEach(() => mockItems.clear());

test('keeps a separate value for each key', async () => {
  await secureStore.setItem('first', 'one');
  await secureStore.setItem('second', 'two');

  expect(await secureStore.getItem('first')).toBe('one');
});

test('returns null for a removed key', async () => {
  await secureStore.setItem('token', 'secret');

  await secureStore.removeItem('token');

  expect(await secureStore.getItem('token')).toBeNull();
});

test('excludes a value from backups to other devices', async () => {
  await secureStore.setItem('token', 'secret');

  expect(mockItems.get('token')?.accessible).toBe('thisDeviceOnly');
});

test('rejects when the keychain stores nothing', async () => {
  mockIsWritable.mockReturnValueOnce(false);

  await expect(secureStore.setItem('token', 'secret')).rejects.toThrow('key "token"');
});
