import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useDeviceServices } from '@/device';
import { useUnreadMessageCount } from '@/features/chat';
import { useNewRequestCount } from '@/features/quotes';
import { BottomOverlayContext, TAB_BAR_HEIGHT, TabBar, type TabBarItem } from '@/ui';

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { haptics } = useDeviceServices();
  const unreadMessageCount = useUnreadMessageCount();
  const newRequestCount = useNewRequestCount();
  const items: TabBarItem[] = [
    { name: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
    { name: 'market', label: 'Market', icon: 'pricetags-outline', selectedIcon: 'pricetags' },
    {
      name: 'quotes',
      label: 'Quotes',
      icon: 'receipt-outline',
      selectedIcon: 'receipt',
      badgeCount: newRequestCount,
    },
    {
      name: 'messages',
      label: 'Messages',
      icon: 'chatbubble-outline',
      selectedIcon: 'chatbubble',
      badgeCount: unreadMessageCount,
    },
    { name: 'profile', label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
  ];

  function selectTab(name: string): void {
    haptics.playSelection();
    // On the current tab, useScrollToTop responds to this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabBar items={items} selectedName={state.routes[state.index]?.name} onSelect={selectTab} />
  );
}

export function TabsLayout(): ReactNode {
  return (
    <BottomOverlayContext value={TAB_BAR_HEIGHT}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />
    </BottomOverlayContext>
  );
}
