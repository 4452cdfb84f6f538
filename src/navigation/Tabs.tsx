import type {ReactElement} from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {CheckScreen} from '../features/check/CheckScreen';
import {FamilyScreen} from '../features/family/FamilyScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {InboxScreen} from '../features/inbox/InboxScreen';
import {MoreScreen} from '../features/more/MoreScreen';
import {TipsScreen} from '../features/tips/TipsScreen';
import {useHousehold} from '../shared/hooks';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  const {isKid} = useHousehold();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Check" getComponent={() => CheckScreen} />
      <Tab.Screen name="Inbox" getComponent={() => InboxScreen} />
      {isKid ? (
        <Tab.Screen name="KidTips" getComponent={() => TipsScreen} />
      ) : (
        <Tab.Screen name="Family" getComponent={() => FamilyScreen} />
      )}
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
