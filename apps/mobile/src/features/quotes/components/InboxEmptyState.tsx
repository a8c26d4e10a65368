import type { Business, InboxState } from '@townlane/contract';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui';

const ANSWERED_STATES = {
  offered: {
    illustration: 'envelope',
    title: 'No offers waiting',
    message: 'Offers that you send stay here until the customer decides.',
  },
  won: {
    illustration: 'handshake',
    title: 'No jobs won yet',
    message: 'When a customer accepts your offer, the job moves here.',
  },
  lost: {
    illustration: 'sparkles',
    title: 'Nothing lost',
    message: 'Requests that close without choosing your offer end up here.',
  },
} as const;

interface InboxEmptyStateProps {
  business: Business;
  state: InboxState;
  onShowNew: () => void;
}

export function InboxEmptyState({ business, state, onShowNew }: InboxEmptyStateProps): ReactNode {
  if (state !== 'new') {
    const action = { label: 'See new requests', onPress: onShowNew };
    return <EmptyState {...ANSWERED_STATES[state]} action={action} />;
  }
  const message =
    business.status === 'hidden'
      ? 'This business is hidden, so it doesn’t receive requests.'
      : `When someone in ${business.cityName} asks for quotes in ${business.categoryName}, you’ll see it here.`;
  return <EmptyState illustration="inbox" title="No new requests" message={message} />;
}
