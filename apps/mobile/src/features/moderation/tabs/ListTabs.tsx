import type { ReactNode } from 'react';

import { EmptyState, PagedList } from '@/ui';

import {
  fetchClaims,
  fetchDeletionRequests,
  fetchHistory,
  fetchQueue,
  fetchSuspensions,
} from '../api';
import { AccountCard } from '../components/AccountCard';
import { ActionCard } from '../components/ActionCard';
import { CardsSkeleton } from '../components/CardsSkeleton';
import { ClaimCard } from '../components/ClaimCard';
import { DeletionCard } from '../components/DeletionCard';
import { ReportCard } from '../components/ReportCard';
import { useModerationList } from '../hooks';

export function ReportsTab(): ReactNode {
  return (
    <PagedList
      query={useModerationList('queue', fetchQueue)}
      renderItem={(group) => <ReportCard group={group} />}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          illustration="checkMark"
          title="All clear"
          message="New reports will appear here, oldest first."
        />
      }
    />
  );
}

export function ClaimsTab(): ReactNode {
  return (
    <PagedList
      query={useModerationList('claims', fetchClaims)}
      renderItem={(claim) => <ClaimCard key={claim.id} claim={claim} />}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          illustration="store"
          title="No claims waiting"
          message="When someone claims a business, their proof will appear here."
        />
      }
    />
  );
}

export function HistoryTab(): ReactNode {
  return (
    <PagedList
      query={useModerationList('history', fetchHistory)}
      renderItem={(action) => <ActionCard action={action} />}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          illustration="clipboard"
          title="No decisions yet"
          message="Everything moderators do is recorded here, and hidden posts can be restored."
        />
      }
    />
  );
}

export function DeletionsTab(): ReactNode {
  return (
    <PagedList
      query={useModerationList('deletions', fetchDeletionRequests)}
      renderItem={(account) => <DeletionCard key={account.id} account={account} />}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          illustration="wastebasket"
          title="No deletion requests"
          message="People who ask to delete their data are listed here until it’s erased."
        />
      }
    />
  );
}

export function SuspensionsTab(): ReactNode {
  return (
    <PagedList
      query={useModerationList('suspensions', fetchSuspensions)}
      renderItem={(account) => <AccountCard key={account.id} account={account} />}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          illustration="shield"
          title="Nobody is suspended"
          message="To suspend an account, open a report about it or about one of its posts."
        />
      }
    />
  );
}
