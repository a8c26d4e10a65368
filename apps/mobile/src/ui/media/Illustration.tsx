import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from './illustrations';

export function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: DimensionValue;
}): ReactNode {
  return (
    <Image
      source={ILLUSTRATIONS[name]}
      contentFit="contain"
      cachePolicy="memory-disk"
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
