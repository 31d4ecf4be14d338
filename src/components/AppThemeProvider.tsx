import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { ThemePreference } from '../services/themePreference';
import { DARK_THEME, LIGHT_THEME } from '../theme/theme';
import { renderPaperIcon } from './Icon';

const PAPER_SETTINGS = { icon: renderPaperIcon };

interface AppThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function AppThemeProvider({ preference, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
