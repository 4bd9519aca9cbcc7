import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CatalogueScreen } from '../screens/CatalogueScreen';
import { LogScreen } from '../screens/LogScreen';
import { MyCarScreen } from '../screens/MyCarScreen';
import { RouteScreen } from '../screens/RouteScreen';
import { StationsScreen } from '../screens/StationsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Catalogue" component={CatalogueScreen} />
      <Tab.Screen name="Route" component={RouteScreen} />
      <Tab.Screen name="Stations" component={StationsScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="MyCar" component={MyCarScreen} />
    </Tab.Navigator>
  );
}
