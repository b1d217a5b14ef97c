import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';

import { AlertListScreen } from '../features/alerts/list/AlertListScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TeamScreen } from '../features/team/TeamScreen';
import { useIncomingAlertStore } from '../store/useIncomingAlertStore';
import type { ScreenProps, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const tappedAlertId = useIncomingAlertStore((state) => state.tappedAlertId);

  // This screen is mounted for the whole shift, so it also opens a tap that launched the app.
  useEffect(() => {
    if (tappedAlertId) {
      useIncomingAlertStore.setState({ tappedAlertId: null });
      navigation.navigate('AlertDetail', { alertId: tappedAlertId }, { pop: true });
    }
  }, [navigation, tappedAlertId]);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Alerts" component={AlertListScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
