import type { ReactNode } from 'react';

import { useCurrentTime } from '@/lib';
import { EmptyState, PagedList } from '@/ui';

import { useMyRequests } from '../hooks';
import { useOpenRequestForm } from '../navigationHooks';
import { MyRequestCard } from './MyRequestCard';
import { RequestCardsSkeleton } from './RequestCardsSkeleton';

export function MyRequestList(): ReactNode {
  const query = useMyRequests();
  const now = useCurrentTime();
  const openRequestForm = useOpenRequestForm();
  return (
    <PagedList
      query={query}
      renderItem={(request) => <MyRequestCard request={request} now={now} />}
      skeleton={<RequestCardsSkeleton imageClassName="size-16 rounded-md" />}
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
