import type { ReactNode } from 'react';

import { useCurrentTime } from '@/lib';
import { EmptyState, PagedList, RowsSkeleton } from '@/ui';

import { useMyRequests } from '../hooks';
import { useOpenRequestForm } from '../navigationHooks';
import { MyRequestCard } from './MyRequestCard';

export function MyRequestList(): ReactNode {
  const query = useMyRequests();
  const now = useCurrentTime();
  const openRequestForm = useOpenRequestForm();
  return (
    <PagedList
      query={query}
      renderItem={(request) => <MyRequestCard request={request} now={now} />}
      skeleton={<RowsSkeleton imageClassName="size-16 rounded-md" count={4} hasFooter />}
      emptyState={
        <EmptyState
          illustration="clipboard"
          title="No requests yet"
          message="Describe a job once, and local businesses send you their prices."
          action={{ label: 'Request quotes', onPress: openRequestForm }}
        />
      }
    />
  );
}
