import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAffordableWantedCount } from '../hooks/wanted';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { DecksScreen } from '../screens/decks/DecksScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { WantedScreen } from '../screens/wanted/WantedScreen';
import type { TabRoutes } from './routes';
import { renderScreenLayout } from './ScreenLayout';
import { SetsNavigator } from './SetsNavigator';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const affordableCount = useAffordableWantedCount();
  const wantedOptions =
    affordableCount > 0
      ? {
          tabBarBadge: affordableCount,
          tabBarAccessibilityLabel: `Wanted, ${affordableCount} at or below your max price`,
        }
      : {};
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Collection" component={CollectionScreen} />
      <Tabs.Screen name="Decks" component={DecksScreen} />
      <Tabs.Screen name="Scanner" component={ScannerScreen} />
      <Tabs.Screen name="Sets" component={SetsNavigator} />
      <Tabs.Screen name="Wanted" component={WantedScreen} options={wantedOptions} />
    </Tabs.Navigator>
  );
}
