import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';
import { IconCircle, Text, type IconName } from '@/ui';

interface FactRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

export function FactRow({ icon, tone, title, detail }: FactRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="meta" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}
