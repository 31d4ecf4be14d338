import { check, request } from 'react-native-permissions';
import { cameraPermission } from '../../../src/platform/native/cameraPermission';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: { CAMERA: 'android.permission.CAMERA' } },
  check: jest.fn(),
  request: jest.fn(),
}));

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('a checked status of %s is %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);

  expect(await cameraPermission.getStatus()).toBe(expected);
});

test('a declined request is denied even when Android allows another request', async () => {
  jest.mocked(request).mockResolvedValue('denied');

  expect(await cameraPermission.requestAccess()).toBe('denied');
});
