import { createCrashReporter } from '../../../src/platform/native/crashReporter';

const mockGetApps = jest.fn();
const mockRecordError = jest.fn();
jest.mock('@react-native-firebase/app', () => ({ getApps: () => mockGetApps() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
  recordError: (_: unknown, error: Error) => mockRecordError(error.message),
}));

const libraryHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  mockGetApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  const ErrorUtils = { getGlobalHandler: () => libraryHandler, setGlobalHandler };
  const HermesInternal = { enablePromiseRejectionTracker };
  Object.assign(globalThis, { __DEV__: false, ErrorUtils, HermesInternal });
});

test('records a redacted error', () => {
  createCrashReporter().recordError(new Error('token=secret'));

  expect(mockRecordError).toHaveBeenCalledWith('Error');
});

test("redacts an uncaught error before the library's handler receives it", () => {
  createCrashReporter();
  const [handleUncaughtError] = setGlobalHandler.mock.calls[0];

  handleUncaughtError(new Error('token=secret'), true);

  expect(libraryHandler).toHaveBeenCalledWith(new Error('Error'), true);
});

test('records an unhandled promise rejection, redacted', () => {
  createCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.calls[0];

  onUnhandled(1, new Error('token=secret'));

  expect(mockRecordError).toHaveBeenCalledWith('Error');
});

test('records nothing in a build without Firebase configuration', () => {
  mockGetApps.mockReturnValue([]);

  createCrashReporter().recordError(new Error('failure'));

  expect(mockRecordError).not.toHaveBeenCalled();
});
