import type { ReactNode } from 'react';

import { getIllustrationName, Illustration, Text, Touchable } from '@/ui';

interface CategoryTileProps {
  name: string;
  icon: string;
  onPress: () => void;
  /** Sets the tile's share of its row. */
  className: string;
}

export function CategoryTile({ name, icon, onPress, className }: CategoryTileProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      containerClassName={className}
      className="items-center gap-1 px-1 py-2"
    >
      <Illustration name={getIllustrationName(icon)} size={40} />
      <Text variant="meta" weight="medium" maxFontSizeMultiplier={1.3} className="text-center">
        {name}
      </Text>
    </Touchable>
  );
}
