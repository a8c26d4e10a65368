import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS, useTheme } from '@/theme';

import { CountBadge } from '../primitives/CountBadge';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export const TAB_BAR_HEIGHT = 64;

export interface TabBarItem {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
}

interface TabBarProps {
  items: TabBarItem[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ items, selectedName, onSelect }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  return (
    <View
      role="tablist"
      className={`absolute inset-x-4 flex-row rounded-full border bg-card p-[5px] ${isDark ? 'border-divider' : 'border-card'}`}
      style={[SHADOWS.floating, { height: TAB_BAR_HEIGHT, bottom: Math.max(insets.bottom, 12) }]}
    >
      {items.map(({ name, label, icon, selectedIcon, badgeCount = 0 }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            fillsHeight
            containerClassName="grow"
            className={`min-w-12 items-center justify-center rounded-full ${isSelected ? 'bg-primaryTint' : 'bg-card'}`}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              allowFontScaling={false}
            >
              {label}
            </Text>
            <CountBadge count={badgeCount} className="absolute left-1/2 top-px ml-[3px]" />
          </Touchable>
        );
      })}
    </View>
  );
}
