import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from '../../src/components/AppThemeProvider';
import { ConfirmProvider } from '../../src/components/ConfirmProvider';
import { ServicesProvider } from '../../src/components/ServicesProvider';
import { SnackbarProvider } from '../../src/components/SnackbarProvider';
import { PlatformContext } from '../../src/context/PlatformContext';
import type { Platform } from '../../src/platform/platform';
import { createServices, type Services } from '../../src/services/createServices';
import { createTestDriver } from './testDatabase';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createNativeStackNavigator();

export interface TestApp {
  platform: Platform;
  services: Services;
}

/** Returns the real services on an empty database, offline and signed out. */
export async function createTestApp(overrides: Partial<Platform> = {}): Promise<TestApp> {
  const platform: Platform = {
    apiBaseUrl: 'http://127.0.0.1',
    getTime: Date.now,
    openSqlDriver: createTestDriver,
    transport: {
      fetch: () => Promise.reject(new TypeError('Network request failed')),
      openSocket: jest.fn(),
    },
    network: { isOnline: () => false, subscribe: () => () => {} },
    lifecycle: { subscribe: () => () => {} },
    secureStore: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
    crashReporter: { recordError: jest.fn() },
    cameraPermission: {
      getStatus: async () => 'granted',
      requestAccess: async () => 'granted',
      openSettings: jest.fn(),
    },
    appleSignIn: { isAvailable: false, requestCredential: jest.fn() },
    shareSheet: { shareUrl: jest.fn(), shareFile: jest.fn() },
    TextReader: () => null,
    RemoteImage: () => null,
    AdBanner: () => null,
    pickFile: jest.fn(),
    copyText: jest.fn(),
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    triggerHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    hideSplashScreen: jest.fn(),
    ...overrides,
  };
  return { platform, services: await createServices(platform) };
}

/** Renders `element` as the only screen, inside the app's providers. */
export function renderWithApp(element: ReactElement, { platform, services }: TestApp) {
  return render(
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
          <ServicesProvider services={services}>
            <AppThemeProvider preference="light">
              <SnackbarProvider>
                <ConfirmProvider>
                  <NavigationContainer>
                    <Portal.Host>
                      <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name="Test">{() => element}</Stack.Screen>
                      </Stack.Navigator>
                    </Portal.Host>
                  </NavigationContainer>
                </ConfirmProvider>
              </SnackbarProvider>
            </AppThemeProvider>
          </ServicesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>,
  );
}
