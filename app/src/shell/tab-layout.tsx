import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../features/chat/use-unread-count';
import type { IconName } from '../ui/icon';
import { fonts, useColors } from '../ui/theme';

const TAB_BAR_HEIGHT = 58;
const DOT_SIZE = 10;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Track', icon: 'compass-outline' },
  { name: 'logbook', title: 'Logbook', icon: 'book-open-variant-outline' },
  { name: 'boats', title: 'Boats', icon: 'sail-boat' },
  { name: 'community', title: 'Community', icon: 'account-group-outline' },
  { name: 'settings', title: 'Settings', icon: 'cog-outline' },
];

export function TabLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.onPanel,
        tabBarInactiveTintColor: colors.onPanelMuted,
        tabBarActiveBackgroundColor: colors.panelBorder,
        // Five labels fill the width. iOS shows a larger one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.bold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarBadgeStyle: {
          top: 0,
          minWidth: DOT_SIZE,
          height: DOT_SIZE,
          backgroundColor: colors.signal,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.panel,
          borderTopColor: colors.panelBorder,
          borderTopWidth: 1,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => (
              <MaterialCommunityIcons aria-hidden name={icon} size={24} color={color} />
            ),
            ...(name === 'community' &&
              unreadCount > 0 && {
                tabBarBadge: '',
                tabBarAccessibilityLabel: `${title}, ${unreadCount} unread`,
              }),
          }}
        />
      ))}
    </Tabs>
  );
}
