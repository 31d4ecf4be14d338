import type { AppleCredential, HapticEffect } from '../../src/platform/device';
import type { Platform } from '../../src/platform/platform';
import type { SqlDriver } from '../../src/platform/sqlDriver';
import { downloadFileInBrowser, pickFileInBrowser } from './fakeFiles';
import { fakeNetwork, fakeTransport } from './fakeNetwork';
import { fakeSettings, updateFakeSettings } from './fakeSettings';
import { FakeTextReader } from './FakeTextReader';
import { FakeAdBanner, FakeRemoteImage } from './fakeViews';
import { injectSqlFaults } from './sqlFaults';

/** What the app asked of the device, for browser tests. */
export const deviceLog = {
  haptics: [] as HapticEffect[],
  copiedTexts: [] as string[],
  sharedUrls: [] as string[],
  reportedErrors: [] as string[],
  isKeptAwake: false,
};

export function createFakePlatform(apiBaseUrl: string, sqlDriver: SqlDriver): Platform {
  return {
    apiBaseUrl,
    getTime: () => Date.now(),
    openSqlDriver: async () => injectSqlFaults(sqlDriver),
    transport: fakeTransport,
    network: fakeNetwork,
    lifecycle: {
      subscribe(listener) {
        const notifyListener = (): void => listener(!document.hidden);
        document.addEventListener('visibilitychange', notifyListener);
        return () => document.removeEventListener('visibilitychange', notifyListener);
      },
    },
    secureStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    crashReporter: {
      recordError(error) {
        console.error(error);
        deviceLog.reportedErrors.push(String(error));
      },
    },
    cameraPermission: {
      getStatus: async () => fakeSettings.getState().cameraPermission,
      async requestAccess() {
        if (fakeSettings.getState().cameraPermission === 'undetermined') {
          updateFakeSettings({ cameraPermission: 'granted' });
        }
        return fakeSettings.getState().cameraPermission;
      },
      // Simulates a user who allows the camera in the system settings and returns to the app.
      async openSettings() {
        updateFakeSettings({ cameraPermission: 'granted' });
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
    appleSignIn: {
      isAvailable: true,
      async requestCredential() {
        const subject = localStorage.getItem('appleSubject') ?? crypto.randomUUID();
        localStorage.setItem('appleSubject', subject);
        const response = await postJson(`${apiBaseUrl}/dev/apple/credential`, { subject });
        return (await response.json()) as AppleCredential;
      },
    },
    shareSheet: {
      shareFile: async file => downloadFileInBrowser(file),
      async shareUrl(url) {
        deviceLog.sharedUrls.push(url);
        window.open(url);
      },
    },
    TextReader: FakeTextReader,
    RemoteImage: FakeRemoteImage,
    AdBanner: FakeAdBanner,
    pickFile: pickFileInBrowser,
    copyText(text) {
      deviceLog.copiedTexts.push(text);
      navigator.clipboard.writeText(text).catch(console.warn);
    },
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    triggerHaptic: effect => deviceLog.haptics.push(effect),
    setKeepAwake(isEnabled) {
      deviceLog.isKeptAwake = isEnabled;
    },
    hideSplashScreen() {},
  };
}

export function postJson(
  url: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}
