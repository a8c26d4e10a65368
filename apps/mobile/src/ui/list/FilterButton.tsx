import type { ReactNode } from 'react';

import { IconButton } from '../primitives/IconButton';

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function FilterButton({ activeCount, onPress }: FilterButtonProps): ReactNode {
  return (
    <IconButton
      variant="card"
      icon="options-outline"
      label={activeCount > 0 ? `Filters, ${activeCount} in use` : 'Filters'}
      badgeCount={activeCount}
      onPress={onPress}
    />
  );
}
