import { resolveApiBaseUrl } from '../../../src/platform/native/resolveApiBaseUrl';

const RELEASE = { isDebugBuild: false, bundleUrl: 'file:///app/main.jsbundle' };
const DEBUG = {
  isDebugBuild: true,
  bundleUrl: 'http://192.168.1.20:8081/index.bundle?platform=ios',
};

test('a release build uses the configured HTTPS URL without its trailing slash', () => {
  expect(resolveApiBaseUrl({ ...RELEASE, configuredUrl: 'https://api.example/' })).toBe(
    'https://api.example',
  );
});

test.each(['http://api.example', '', undefined])('a release build rejects %p', configuredUrl => {
  expect(() => resolveApiBaseUrl({ ...RELEASE, configuredUrl })).toThrow('HTTPS');
});

test("a debug build defaults to Metro's host", () => {
  expect(resolveApiBaseUrl({ ...DEBUG, configuredUrl: undefined })).toBe(
    'http://192.168.1.20:8000',
  );
});

test('a debug build accepts a configured HTTP URL', () => {
  expect(resolveApiBaseUrl({ ...DEBUG, configuredUrl: 'http://api.test:9000' })).toBe(
    'http://api.test:9000',
  );
});

test('a debug build with an embedded bundle requires a configured URL', () => {
  expect(() =>
    resolveApiBaseUrl({ ...RELEASE, isDebugBuild: true, configuredUrl: undefined }),
  ).toThrow('API_BASE_URL');
});
