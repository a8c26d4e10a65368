import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/lib';

import { Illustration } from '../media/Illustration';
import type { IllustrationName } from '../media/illustrations';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  // The compact form keeps the action above the tab bar.
  const isCompact = useIsNarrow();
  return (
    <View className={`items-center ${isCompact ? 'px-3 py-6' : 'px-6 py-12'}`}>
      <View
        className={`items-center justify-center rounded-full bg-primaryTint ${isCompact ? 'size-24' : 'size-32'}`}
      >
        <Illustration name={illustration} size={isCompact ? 60 : 80} />
      </View>
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text variant="label" color="secondary" className="mt-1.5 max-w-80 text-center">
        {message}
      </Text>
      {action ? <Button {...action} className="mt-6 min-w-48" /> : null}
    </View>
  );
}
