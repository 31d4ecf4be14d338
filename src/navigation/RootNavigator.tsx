import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { SnackbarProvider } from '../components/SnackbarProvider';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../hooks/useStore';
import { useAppTheme, type AppTheme } from '../theme/theme';
import { StackNavigator } from './StackNavigator';

function buildNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const { hideSplashScreen } = usePlatform();
  const theme = useAppTheme();
  const session = useStore(useServices().session.state);
  return (
    <SnackbarProvider>
      <ConfirmProvider>
        <NavigationContainer
          theme={buildNavigationTheme(theme)}
          documentTitle={{ enabled: false }}
          onReady={hideSplashScreen}
        >
          {/* Sheets render in this host: above the screens, below dialogs and the snackbar. */}
          <Portal.Host>
            <StackNavigator isSignedIn={session.status !== 'signedOut'} />
          </Portal.Host>
        </NavigationContainer>
      </ConfirmProvider>
    </SnackbarProvider>
  );
}
