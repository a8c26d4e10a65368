import type { Listing } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useOpenConversation } from '@/features/chat';
import { Button } from '@/ui';

import { KINDS } from '../kinds';
import type { OwnerActions } from '../useOwnerActions';

export function VisitorFooter({ listing }: { listing: Listing }): ReactNode {
  const openConversation = useOpenConversation();
  return (
    <Button
      icon="chatbubble-outline"
      label={`Message ${KINDS[listing.kind].sellerNoun}`}
      onPress={() => openConversation({ listingId: listing.id })}
      className="flex-1"
    />
  );
}

export function OwnerFooter({ primary, secondary, isPending }: OwnerActions): ReactNode {
  return (
    <>
      <Button
        variant="secondary"
        icon={secondary.icon}
        label={secondary.label}
        onPress={secondary.onPress}
        className="flex-[2]"
      />
      <Button
        label={primary.label}
        isLoading={isPending}
        onPress={primary.onPress}
        className="flex-[3]"
      />
    </>
  );
}
