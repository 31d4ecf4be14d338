import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './src/components/AppThemeProvider';
import { ErrorState } from './src/components/EmptyState';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Screen } from './src/components/Screen';
import { ServicesProvider } from './src/components/ServicesProvider';
import { PlatformContext, usePlatform } from './src/context/PlatformContext';
import { getUserMessage } from './src/domain/UserError';
import { useServiceStartup } from './src/hooks/useServiceStartup';
import { useStoredValueQuery } from './src/hooks/useStoredValue';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/platform';
import { THEME_PREFERENCE } from './src/services/themePreference';

export function App({ platform }: { platform: Platform }): ReactElement {
  const startup = useServiceStartup(platform);
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {startup.status === 'ready' && (
            <ServicesProvider services={startup.services}>
              <ThemedNavigator />
            </ServicesProvider>
          )}
          {startup.status === 'failed' && (
            <AppThemeProvider preference="system">
              <Screen>
                <ErrorState
                  title="Couldn't open your cards"
                  message={getUserMessage(startup.error, 'Check that your phone has free storage.')}
                  onRetry={startup.retry}
                />
              </Screen>
            </AppThemeProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

function ThemedNavigator(): ReactElement | null {
  const { crashReporter, hideSplashScreen } = usePlatform();
  const themeQuery = useStoredValueQuery(THEME_PREFERENCE);
  if (!themeQuery.isFetched) {
    return null;
  }

  function handleRenderError(error: unknown): void {
    crashReporter.recordError(error);
    // The navigator hides the splash screen only after a successful first render.
    hideSplashScreen();
  }

  return (
    <AppThemeProvider preference={themeQuery.data ?? THEME_PREFERENCE.defaultValue}>
      <ErrorBoundary onError={handleRenderError}>
        <RootNavigator />
      </ErrorBoundary>
    </AppThemeProvider>
  );
}
