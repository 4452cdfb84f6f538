import type {ReactElement} from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {CheckScreen} from '../features/check/CheckScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {MoreScreen} from '../features/more/MoreScreen';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Check" getComponent={() => CheckScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
