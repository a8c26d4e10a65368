import { listingLifecycleSchema, type ListingLifecycle } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { appendCount } from '@/lib';
import {
  Chip,
  ChipRow,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  RowsSkeleton,
  Screen,
  SignInGate,
  type IllustrationName,
} from '@/ui';

import { MyListingCard } from '../components/MyListingCard';
import { useMyListingCounts, useMyListings, useOpenListingForm } from '../hooks';

interface StatusTab {
  label: string;
  emptyState: { illustration: IllustrationName; title: string; message: string };
}

const STATUS_TABS: Record<ListingLifecycle, StatusTab> = {
  active: {
    label: 'Active',
    emptyState: {
      illustration: 'tag',
      title: 'Nothing listed right now',
      message: 'Sell, rent out, offer a service or hire. Posting is free.',
    },
  },
  draft: {
    label: 'Drafts',
    emptyState: {
      illustration: 'memo',
      title: 'No drafts',
      message: 'Save a listing as a draft to finish it later.',
    },
  },
  expired: {
    label: 'Expired',
    emptyState: {
      illustration: 'hourglass',
      title: 'Nothing has expired',
      message: 'When a listing runs out, you can renew it here.',
    },
  },
  closed: {
    label: 'Closed',
    emptyState: {
      illustration: 'handshake',
      title: 'Nothing closed yet',
      message: 'What you mark as sold or closed is kept here.',
    },
  },
};

function MyListings(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId?: string }>();
  const [status, setStatus] = useState<ListingLifecycle>('active');
  const query = useMyListings(status, businessId);
  const counts = useMyListingCounts(businessId).data;
  const openListingForm = useOpenListingForm();
  const postAction = { label: 'Post a listing', onPress: () => openListingForm({ businessId }) };

  function formatTabLabel(tab: ListingLifecycle): string {
    const { label } = STATUS_TABS[tab];
    return appendCount(label, counts?.[tab] ?? 0);
  }

  return (
    <Screen
      header={
        <Header title={businessId ? 'Business listings' : 'My listings'}>
          <IconButton icon="add" color="primary" {...postAction} />
        </Header>
      }
    >
      <ChipRow>
        {listingLifecycleSchema.options.map((tab) => (
          <Chip
            key={tab}
            role="radio"
            label={formatTabLabel(tab)}
            isSelected={tab === status}
            onPress={() => setStatus(tab)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={status}
        query={query}
        renderItem={(listing) => <MyListingCard key={listing.id} listing={listing} />}
        skeleton={<RowsSkeleton imageClassName="size-24 rounded-md" count={4} hasFooter />}
        emptyState={<EmptyState {...STATUS_TABS[status].emptyState} action={postAction} />}
      />
    </Screen>
  );
}

export function MyListingsScreen(): ReactNode {
  return (
    <SignInGate message="Post listings for free, and manage them here.">
      <MyListings />
    </SignInGate>
  );
}
