import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { Illustration, Text, type IllustrationName } from '@/ui';

interface StepIntroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function StepIntro({ illustration, title, message }: StepIntroProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className="gap-2">
      {hasLargeText ? null : (
        <View className="mb-2 size-20 items-center justify-center rounded-xl bg-primaryTint">
          <Illustration name={illustration} size={52} />
        </View>
      )}
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
