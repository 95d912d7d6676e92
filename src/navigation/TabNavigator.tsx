import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParamList } from './routes/rootRoutes';
import { ParkingStack } from './stacks/ParkingStack';
import { ParksStack } from './stacks/ParksStack';
import { PricesStack } from './stacks/PricesStack';
import { SettingsStack } from './stacks/SettingsStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Parks" component={ParksStack} />
      <Tab.Screen name="Prices" component={PricesStack} />
      <Tab.Screen name="Parking" component={ParkingStack} />
      <Tab.Screen name="Settings" component={SettingsStack} />
    </Tab.Navigator>
  );
}
