import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SetDetailScreen } from '../screens/sets/SetDetailScreen';
import { SetsScreen } from '../screens/sets/SetsScreen';
import type { SetsRoutes } from './routes';
import { renderScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator<SetsRoutes>();

/** A stack inside the Sets tab, so that an open set stays open while the user scans its cards. */
export function SetsNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation }}
    >
      <Stack.Screen name="SetList" component={SetsScreen} />
      <Stack.Screen name="SetDetail" component={SetDetailScreen} />
    </Stack.Navigator>
  );
}
