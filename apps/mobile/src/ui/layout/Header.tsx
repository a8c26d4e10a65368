import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/lib';

import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

interface HeaderProps {
  title?: string;
  /** A `stack` screen goes back, a `modal` closes, and a `tab` has a large title. */
  variant?: 'stack' | 'modal' | 'tab';
  onBack?: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function Header({
  title,
  variant = 'stack',
  onBack = navigateBack,
  children,
}: HeaderProps): ReactNode {
  const isTab = variant === 'tab';
  return (
    <View className={`min-h-14 flex-row items-center ${isTab ? 'gap-2 px-4' : 'gap-1 pl-1 pr-2'}`}>
      {variant === 'stack' ? (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      ) : null}
      {variant === 'modal' ? <IconButton icon="close" label="Close" onPress={onBack} /> : null}
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant={isTab ? 'display' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
