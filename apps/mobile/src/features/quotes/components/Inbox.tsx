import type { Business, InboxState } from '@townlane/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { appendCount, useCurrentTime } from '@/lib';
import { Chip, ChipRow, PagedList, type Option } from '@/ui';

import { countNewRequests } from '../countNewRequests';
import { useInbox, useQuoteSummary } from '../hooks';
import { InboxBusinessPicker } from './InboxBusinessPicker';
import { InboxCard } from './InboxCard';
import { InboxEmptyState } from './InboxEmptyState';
import { InboxSkeleton } from './RequestSkeletons';

interface InboxProps {
  /** All of the owner's businesses. */
  businesses: Business[];
  business: Business;
  onSelectBusiness: (businessId: string) => void;
}

export function Inbox({ businesses, business, onSelectBusiness }: InboxProps): ReactNode {
  const [state, setState] = useState<InboxState>('new');
  const now = useCurrentTime();
  const query = useInbox(business.id, state, now);
  const { data: summary, refetch: refetchSummary } = useQuoteSummary();

  // The counts follow each fetch of the list, so that the two agree after a pull to refresh.
  useEffect(() => {
    if (query.isFetching) void refetchSummary({ cancelRefetch: false });
  }, [query.isFetching, refetchSummary]);

  const options: Option<InboxState>[] = [
    { value: 'new', label: appendCount('New', countNewRequests(summary, [business])) },
    { value: 'offered', label: 'Offered' },
    { value: 'won', label: 'Won' },
    { value: 'lost', label: 'Lost' },
  ];

  return (
    <>
      <InboxBusinessPicker
        businesses={businesses}
        selectedBusiness={business}
        onSelect={onSelectBusiness}
      />
      <View role="radiogroup" aria-label="Requests to show">
        <ChipRow>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === state}
              onPress={() => setState(value)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        query={query}
        scrollResetKey={`${business.id}:${state}`}
        renderItem={(request) => <InboxCard request={request} now={now} />}
        skeleton={<InboxSkeleton />}
        emptyState={
          <InboxEmptyState business={business} state={state} onShowNew={() => setState('new')} />
        }
      />
    </>
  );
}
