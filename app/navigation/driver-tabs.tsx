import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryTab } from '@/app/tabs/history';
import { MessagesTab } from '@/app/tabs/messages';
import { ProfileTab } from '@/app/tabs/profile';
import { TodayTab } from '@/app/tabs/today';
import { badgeCount } from '@/components/format';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { palette } from '@/theme/palette';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const icons: Record<keyof TabRoutes, IconName> = {
  Today: 'today',
  Messages: 'chatbubbles',
  History: 'stats-chart',
  Profile: 'person',
};

export function DriverTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  const unread = useUnreadCount();
  const badge = badgeCount(unread);
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarStyle: { height: 64 + insets.bottom, paddingTop: 4 },
        tabBarLabelStyle: { fontSize: 13, lineHeight: 18 },
        tabBarBadgeStyle: { color: palette.page, end: -14 },
        tabBarIcon: ({ focused }) => (
          <Icon name={icons[route.name]} size={24} colour={focused ? 'primary' : 'muted'} />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayTab} />
      <Tab.Screen
        name="Messages"
        component={MessagesTab}
        options={
          unread > 0
            ? {
                tabBarBadge: badge,
                tabBarAccessibilityLabel: `Unread: ${badge}, Messages`,
              }
            : {}
        }
      />
      <Tab.Screen name="History" component={HistoryTab} />
      <Tab.Screen name="Profile" component={ProfileTab} />
    </Tab.Navigator>
  );
}
