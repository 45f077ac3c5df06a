import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { ConsumedInsets, useScreenInsets } from '@/components/ui/ScreenInsets';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/theme';
import { useUnreadCountQuery } from '@/hooks/useInbox';
import { createThemedStyles, useColors } from '@/lib/theme';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function getTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <AppIcon icon={icon} size={22} color={focused ? 'brand' : 'textTertiary'} />
    ),
  };
}

export default function AgentTabs(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useScreenInsets();
  const unreadCount = useUnreadCountQuery().data?.count ?? 0;
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('tabs.inboxUnread', { count: unreadCount }),
  };

  return (
    <ConsumedInsets bottom>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.brand,
          tabBarInactiveTintColor: colors.textTertiary,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarBadgeStyle: styles.badge,
          tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        }}
      >
        <Tabs.Screen name="showings" options={getTabOptions(t('tabs.showings'), CalendarCheck)} />
        <Tabs.Screen name="listings" options={getTabOptions(t('tabs.listings'), House)} />
        <Tabs.Screen name="tours" options={getTabOptions(t('tabs.tours'), Route)} />
        <Tabs.Screen
          name="inbox"
          options={{ ...getTabOptions(t('tabs.inbox'), Inbox), ...unreadOptions }}
        />
        <Tabs.Screen name="profile" options={getTabOptions(t('tabs.profile'), UserRound)} />
      </Tabs>
    </ConsumedInsets>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    elevation: 0,
  },
  // The navigator's own weight would make Android fall back to the system font.
  label: { ...TEXT_VARIANTS.tab, fontWeight: 'normal' },
  badge: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    color: colors.onFill,
    backgroundColor: colors.brandFill,
  },
}));
