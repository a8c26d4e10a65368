import type { FavouriteTarget } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useDeviceServices } from '@/device';
import { IconButton, type IconButtonVariant } from '@/ui';

import { useIsFavourite, useSetFavourite } from '../hooks';

const OVERLAY_COLORS = { selected: 'brand', unselected: 'white' } as const;
const SURFACE_COLORS = { selected: 'highlight', unselected: 'secondary' } as const;

interface FavouriteButtonProps extends FavouriteTarget {
  variant?: IconButtonVariant;
  className?: string;
}

export function FavouriteButton({
  targetType,
  targetId,
  variant,
  className,
}: FavouriteButtonProps): ReactNode {
  const { haptics } = useDeviceServices();
  const guardWrite = useWriteGuard();
  const isFavourite = useIsFavourite(targetId);
  const setFavourite = useSetFavourite();
  const colors = variant === 'overlay' ? OVERLAY_COLORS : SURFACE_COLORS;

  function toggleFavourite(): void {
    haptics.playSelection();
    setFavourite.mutate({ targetType, targetId, isFavourite: !isFavourite });
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      color={isFavourite ? colors.selected : colors.unselected}
      variant={variant}
      className={className}
      onPress={() => guardWrite(toggleFavourite)}
    />
  );
}
