import { hasDealType, type Listing, type ListingLifecycle } from '@townlane/contract';
import { router } from 'expo-router';

import { useWriteGuard } from '@/auth';
import { hrefs, useCurrentTime } from '@/lib';
import { useConfirmation, type IconName, type SheetAction } from '@/ui';

import type { ListingTransition } from './api';
import { isRenewalDue } from './expiry';
import { useDeleteListing, useTransitionListing } from './mutationHooks';

type ActionName = 'edit' | 'finish' | 'close' | 'renew' | 'relist' | 'remove';

/** The primary action, the secondary one, and then those that only the menu holds. */
const ACTION_NAMES: Record<ListingLifecycle, [ActionName, ActionName, ...ActionName[]]> = {
  draft: ['finish', 'remove'],
  active: ['close', 'edit', 'renew', 'remove'],
  expired: ['renew', 'edit', 'close', 'remove'],
  closed: ['relist', 'edit', 'remove'],
};

export interface OwnerActions {
  primary: SheetAction;
  secondary: SheetAction;
  all: SheetAction[];
  isPending: boolean;
}

function getCloseLabel({ kind, dealType }: Listing): string {
  if (!hasDealType(kind)) return kind === 'job' ? 'Mark as filled' : 'Close listing';
  return dealType === 'sale' ? 'Mark as sold' : 'Mark as rented';
}

export function useOwnerActions(listing: Listing, onDeleted?: () => void): OwnerActions {
  const now = useCurrentTime();
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const transitionMutation = useTransitionListing();
  const deleteMutation = useDeleteListing();

  const openForm = (): void => router.navigate(hrefs.editListing(listing.id));
  const runTransition = (transition: ListingTransition): void =>
    transitionMutation.mutate({ listingId: listing.id, transition });

  function confirmClose(): void {
    requestConfirmation({
      title: `${getCloseLabel(listing)}?`,
      message: 'It leaves the market, and only you can see it. You can relist it later.',
      confirmLabel: getCloseLabel(listing),
      onConfirm: () => runTransition('close'),
    });
  }

  function confirmDelete(): void {
    requestConfirmation({
      title: 'Delete this listing?',
      message: 'This can’t be undone. Your chats about it stay in Messages.',
      confirmLabel: 'Delete listing',
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(listing.id, { onSuccess: () => onDeleted?.() }),
    });
  }

  function createAction(label: string, icon: IconName, runAction: () => void): SheetAction {
    return { label, icon, onPress: () => guardWrite(runAction) };
  }

  const actions: Record<ActionName, SheetAction> = {
    edit: createAction('Edit', 'create-outline', openForm),
    finish: createAction('Finish draft', 'create-outline', openForm),
    close: createAction(getCloseLabel(listing), 'checkmark-circle-outline', confirmClose),
    renew: createAction('Renew', 'refresh', () => runTransition('renew')),
    relist: createAction('Relist', 'refresh', () => runTransition('publish')),
    remove: { ...createAction('Delete', 'trash-outline', confirmDelete), isDestructive: true },
  };
  const names = ACTION_NAMES[isRenewalDue(listing, now) ? 'expired' : listing.lifecycle];
  return {
    primary: actions[names[0]],
    secondary: actions[names[1]],
    all: names.map((name) => actions[name]),
    isPending: transitionMutation.isPending || deleteMutation.isPending,
  };
}
