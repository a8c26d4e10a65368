import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '@/device';
import { formatInteger } from '@/lib';
import { SHADOWS } from '@/theme';
import { Icon, Text, Touchable } from '@/ui';

interface MarkerProps {
  marker: MapMarker;
  isSelected: boolean;
}

function ClusterCircle({ count }: { count: number }): ReactNode {
  return (
    <View className="p-1.5">
      <View className="absolute inset-0 rounded-full bg-primary opacity-25" />
      <View className="h-9 min-w-9 items-center justify-center rounded-full bg-primary px-1.5">
        <Text variant="detail" weight="bold" color="onPrimary">
          {formatInteger(count)}
        </Text>
      </View>
    </View>
  );
}

function RatingChip({ marker, isSelected }: MarkerProps): ReactNode {
  const surfaceClassName = isSelected ? 'h-9 bg-primary px-3' : 'h-7 bg-thumb px-2';
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full ${surfaceClassName}`}
      style={SHADOWS.floating}
    >
      {marker.ratingLabel ? (
        <>
          <Icon name="star" size={13} color={isSelected ? 'onPrimary' : 'star'} />
          <Text variant="meta" weight="semibold" color={isSelected ? 'onPrimary' : 'main'}>
            {marker.ratingLabel}
          </Text>
        </>
      ) : (
        <Icon name="ellipse" size={12} color={isSelected ? 'onPrimary' : 'primary'} />
      )}
    </View>
  );
}

export function MarkerButton({
  marker,
  isSelected,
  onPress,
}: MarkerProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={marker.accessibilityLabel} onPress={onPress}>
      {marker.count > 1 ? (
        <ClusterCircle count={marker.count} />
      ) : (
        <RatingChip marker={marker} isSelected={isSelected} />
      )}
    </Touchable>
  );
}
