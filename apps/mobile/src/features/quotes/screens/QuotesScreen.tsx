import { useState, type ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import { useMyBusinesses } from '@/features/businesses';
import { appendCount } from '@/lib';
import {
  Button,
  GuestState,
  Header,
  Screen,
  SegmentedControl,
  useRefetchOnFocus,
  type Option,
} from '@/ui';

import { Inbox } from '../components/Inbox';
import { MyRequestList } from '../components/MyRequestList';
import { useNewRequestCount, useQuoteSummary } from '../hooks';
import { useOpenRequestForm } from '../navigationHooks';

type Segment = 'requests' | 'inbox';

function QuoteLists(): ReactNode {
  const [segment, setSegment] = useState<Segment | null>(null);
  const [businessId, setBusinessId] = useState<string | null>(null);
  const summary = useQuoteSummary().data;
  const newRequestCount = useNewRequestCount();
  const businessesQuery = useMyBusinesses();
  useRefetchOnFocus(businessesQuery);

  if (segment === null && summary) {
    const [waitingInbox] = summary.inboxes
      .filter((inbox) => inbox.newRequestCount > 0)
      .sort((first, second) => second.newRequestCount - first.newRequestCount);
    setSegment(waitingInbox ? 'inbox' : 'requests');
    setBusinessId(waitingInbox?.businessId ?? null);
  }

  const businesses = businessesQuery.data ?? [];
  const business = businesses.find(({ id }) => id === businessId) ?? businesses[0];
  const options: Option<Segment>[] = [
    { value: 'requests', label: 'My requests' },
    { value: 'inbox', label: appendCount('Inbox', newRequestCount) },
  ];

  return (
    <>
      {business ? (
        <SegmentedControl
          options={options}
          value={segment ?? 'requests'}
          onChange={setSegment}
          className="mx-4 mb-2 mt-1"
        />
      ) : null}
      {business && segment === 'inbox' ? (
        <Inbox businesses={businesses} business={business} onSelectBusiness={setBusinessId} />
      ) : (
        <MyRequestList />
      )}
    </>
  );
}

export function QuotesScreen(): ReactNode {
  const user = useCurrentUser();
  const openRequestForm = useOpenRequestForm();
  return (
    <Screen
      header={
        <Header variant="tab" title="Quotes">
          <Button size="small" icon="add" label="Request" onPress={openRequestForm} />
        </Header>
      }
    >
      {user ? (
        <QuoteLists key={user.id} />
      ) : (
        <GuestState
          illustration="clipboard"
          title="Ask once, compare offers"
          message="Describe a job, get prices from local businesses, and hire the one you like."
        />
      )}
    </Screen>
  );
}
