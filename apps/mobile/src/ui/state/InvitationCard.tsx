import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration } from '../media/Illustration';
import { TouchableCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { EmptyStateProps } from './EmptyState';

interface InvitationCardProps extends Omit<EmptyStateProps, 'action'> {
  onPress: () => void;
  className?: string;
}

/** The compact empty state of one section of a screen. */
export function InvitationCard({
  illustration,
  title,
  message,
  onPress,
  className,
}: InvitationCardProps): ReactNode {
  return (
    <TouchableCard
      onPress={() => onPress()}
      containerClassName={className}
      className="flex-row items-center gap-3 p-4"
    >
      <Illustration name={illustration} size={44} />
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="meta" color="secondary">
          {message}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="subtle" />
    </TouchableCard>
  );
}
