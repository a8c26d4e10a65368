import type { ReactNode } from 'react';

import type { ColorName } from '@/theme';

import { Text } from '../primitives/Text';

export function Wordmark({ color }: { color?: ColorName }): ReactNode {
  return (
    <Text variant="title" weight="bold" color={color} allowFontScaling={false}>
      townlane<Text color="brand">.</Text>
    </Text>
  );
}
