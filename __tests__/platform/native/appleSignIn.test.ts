import { Platform } from 'react-native';
import { createAppleSignIn } from '../../../src/platform/native/appleSignIn';

const mockRequest = jest.fn();
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Operation: {},
    Scope: {},
    Error: { CANCELED: '1001' },
    performRequest: () => mockRequest(),
  },
  appleAuthAndroid: {
    isSupported: true,
    ResponseType: {},
    Scope: {},
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    configure: jest.fn(),
    signIn: () => mockRequest(),
  },
}));

const OPTIONS = { servicesId: 'app.ninepocket.web', redirectUri: 'https://api.example/apple' };
const TOKENS = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };

function requestCredential(os: 'ios' | 'android') {
  Platform.OS = os;
  return createAppleSignIn(OPTIONS).requestCredential();
}

test('joins the name parts on iOS', async () => {
  mockRequest.mockResolvedValue({ ...TOKENS, fullName: { givenName: 'Ada', familyName: 'King' } });

  expect(await requestCredential('ios')).toEqual({ ...TOKENS, fullName: 'Ada King' });
});

test('maps a repeated Android authorization, which has no name', async () => {
  mockRequest.mockResolvedValue({ id_token: 'token', code: 'code', nonce: 'nonce' });

  expect(await requestCredential('android')).toEqual({ ...TOKENS, fullName: null });
});

test.each([
  ['ios', { code: '1001' }],
  ['android', { code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR' }],
] as const)('a cancellation on %s resolves to null', async (os, error) => {
  mockRequest.mockRejectedValue(error);

  expect(await requestCredential(os)).toBeNull();
});

test('rejects a response without an identity token', async () => {
  mockRequest.mockResolvedValue({ ...TOKENS, identityToken: null });

  await expect(requestCredential('ios')).rejects.toThrow('identityToken');
});

test('is unavailable on Android without a Services ID', () => {
  Platform.OS = 'android';

  expect(createAppleSignIn({ ...OPTIONS, servicesId: undefined }).isAvailable).toBe(false);
});
