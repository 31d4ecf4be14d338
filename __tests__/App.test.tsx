import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { App } from '../App';
import type { SqlDriver } from '../src/platform/sqlDriver';
import { THEME_PREFERENCE } from '../src/services/themePreference';
import { createTestApp } from './support/renderWithApp';
import { createTestDriver } from './support/testDatabase';

const mockRenderNavigator = jest.fn(() => <Text>First screen</Text>);
jest.mock('../src/navigation/RootNavigator', () => ({
  RootNavigator: () => mockRenderNavigator(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function openDriverWithUnreadableTheme(): Promise<SqlDriver> {
  const driver = await createTestDriver();
  return {
    execute: (sql, parameters) =>
      parameters.includes(THEME_PREFERENCE.key)
        ? Promise.reject(new Error('disk I/O error'))
        : driver.execute(sql, parameters),
  };
}

test('the app starts when the theme preference cannot be read', async () => {
  const { platform } = await createTestApp({ openSqlDriver: openDriverWithUnreadableTheme });

  render(<App platform={platform} />);

  expect(await screen.findByText('First screen', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('a failed first render hides the splash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockRenderNavigator.mockImplementation(() => {
    throw new Error('render failure');
  });
  const { platform } = await createTestApp();

  render(<App platform={platform} />);

  await screen.findByText('Something went wrong', {}, { timeout: 20_000 });
  expect(platform.hideSplashScreen).toHaveBeenCalled();
});
