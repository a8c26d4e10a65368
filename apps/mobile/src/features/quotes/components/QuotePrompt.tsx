import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { Icon, Text, Touchable } from '@/ui';

import { useOpenRequestForm } from '../navigationHooks';

/** Home's invitation to request quotes. `className` places it in its parent. */
export function QuotePrompt({ className }: { className?: string }): ReactNode {
  const openRequestForm = useOpenRequestForm();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      onPress={openRequestForm}
      containerClassName={className}
      className="flex-row items-center gap-3 rounded-lg bg-primaryTint px-3.5 py-3"
    >
      {hasLargeText ? null : (
        <View className="size-10 items-center justify-center rounded-full bg-primary">
          <Icon name="flash" size={19} color="onPrimary" />
        </View>
      )}
      <View className="flex-1">
        <Text weight="semibold">Need something done?</Text>
        <Text variant="meta" color="secondary">
          Describe it once, compare local quotes
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
}
