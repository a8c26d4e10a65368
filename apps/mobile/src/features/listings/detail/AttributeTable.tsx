import type { ListingAttrs } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { Icon, Text } from '@/ui';

import { listFacts } from '../attributes';

export function AttributeTable({ attrs }: { attrs: ListingAttrs }): ReactNode {
  const hasLargeText = useHasLargeText();
  const facts = listFacts(attrs);
  if (facts.length === 0) return null;
  return (
    <View className="mx-4 flex-row flex-wrap rounded-lg bg-page p-2">
      {facts.map((fact) => (
        <View
          key={fact.label}
          accessible
          className={`grow flex-row items-center gap-2.5 p-2 ${hasLargeText ? 'w-full' : 'w-1/2'}`}
        >
          <Icon name={fact.icon} size={22} color="primary" />
          <View className="flex-1">
            <Text variant="caption" color="subtle">
              {fact.label}
            </Text>
            <Text variant="detail" weight="semibold">
              {fact.text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
