import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ReauthenticateScreen } from '../screens/auth/ReauthenticateScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { CardDetailScreen } from '../screens/card/CardDetailScreen';
import { DeckEditorScreen } from '../screens/decks/DeckEditorScreen';
import { ImportCollectionScreen } from '../screens/import/ImportCollectionScreen';
import { ImportDeckScreen } from '../screens/import/ImportDeckScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { TradeScannerScreen } from '../screens/trade/TradeScannerScreen';
import { TradeScreen } from '../screens/trade/TradeScreen';
import type { StackRoutes } from './routes';
import { renderScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation }}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="CardDetail" component={CardDetailScreen} />
          <Stack.Screen name="DeckEditor" component={DeckEditorScreen} />
          <Stack.Screen name="Locations" component={LocationsScreen} />
          <Stack.Screen name="ImportCollection" component={ImportCollectionScreen} />
          <Stack.Screen name="ImportDeck" component={ImportDeckScreen} />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="Trade" component={TradeScreen} />
          <Stack.Screen name="TradeScanner" component={TradeScannerScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </>
      )}
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
