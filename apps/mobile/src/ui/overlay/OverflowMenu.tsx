import type { ReactNode } from 'react';

import { useDisclosure } from '@/lib';

import { IconButton, type IconButtonVariant } from '../primitives/IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface OverflowMenuProps {
  /** The sheet's title and the button's accessibility label, such as "Listing options". */
  title: string;
  actions: SheetAction[];
  variant?: IconButtonVariant;
}

/** A "…" button with its sheet. Renders nothing without actions. */
export function OverflowMenu({ title, actions, variant }: OverflowMenuProps): ReactNode {
  const sheet = useDisclosure();
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={title}
        variant={variant}
        onPress={sheet.onOpen}
      />
      <ActionSheet {...sheet} title={title} actions={actions} />
    </>
  );
}
