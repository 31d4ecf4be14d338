import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { SheetHost } from '../components/SheetHost';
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
          <SheetHost>
            <StackNavigator isSignedIn={session.status !== 'signedOut'} />
          </SheetHost>
        </NavigationContainer>
      </ConfirmProvider>
    </SnackbarProvider>
  );
}
