import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconButton, type IconButtonVariant } from '@/ui';

import { useShareLink, type ShareTarget } from '../hooks';

interface ShareButtonProps extends ShareTarget {
  variant: IconButtonVariant;
}

/** Show it only for a record that guests can see: any other link would be a 404. */
export function ShareButton({ variant, ...target }: ShareButtonProps): ReactNode {
  const shareLink = useShareLink(target);
  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      label="Share"
      variant={variant}
      onPress={shareLink}
    />
  );
}
