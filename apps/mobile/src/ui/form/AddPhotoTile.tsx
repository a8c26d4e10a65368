import type { ReactNode } from 'react';

import { useDisclosure } from '@/lib';

import { PhotoSourceSheet } from '../overlay/PhotoSourceSheet';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface AddPhotoTileProps {
  label: string;
  maxCount: number;
  sizeClassName?: string;
  onPick: (uris: string[]) => void;
}

export function AddPhotoTile({
  label,
  maxCount,
  sizeClassName = 'size-24',
  onPick,
}: AddPhotoTileProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={sheet.onOpen}
        className={`items-center justify-center gap-1 rounded-md border-[1.5px] border-dashed border-primary bg-primaryTint px-1 ${sizeClassName}`}
      >
        <Icon name="camera-outline" size={26} color="primary" />
        <Text
          variant="caption"
          weight="semibold"
          color="primary"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {label}
        </Text>
      </Touchable>
      <PhotoSourceSheet {...sheet} maxCount={maxCount} onPick={onPick} />
    </>
  );
}
