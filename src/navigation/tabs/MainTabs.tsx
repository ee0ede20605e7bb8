import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ApprovalsScreen } from '../../screens/approvals/ApprovalsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { ServicesScreen } from '../../screens/home/ServicesScreen';
import { MeScreen } from '../../screens/me/MeScreen';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { useAccount } from '../../services/account';
import { TabBar } from './TabBar';

const useIsStaff = (): boolean => useAccount().user.role !== 'student';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props): ReactElement => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Services: ServicesScreen,
    Messages: MessagesScreen,
    Approvals: { if: useIsStaff, screen: ApprovalsScreen },
    Me: MeScreen,
  },
});
