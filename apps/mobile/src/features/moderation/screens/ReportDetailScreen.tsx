import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/lib';
import { Footer, Header, Notice, Screen, ScreenQueryBoundary, ScrollContent } from '@/ui';

import { AccountCard } from '../components/AccountCard';
import { CardsSkeleton } from '../components/CardsSkeleton';
import { DecisionButtons } from '../components/DecisionButtons';
import { ContentSection, ReportsSection } from '../components/EvidenceSections';
import { ModeratorGate } from '../components/ModeratorGate';
import { useReportDetail } from '../hooks';

const TITLE = 'Report';

export function ReportDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReportDetail(id);
  return (
    <ModeratorGate>
      <ScreenQueryBoundary query={query} layout="cards" title={TITLE} skeleton={<CardsSkeleton />}>
        {(detail) => (
          <Screen header={<Header title={TITLE} />}>
            <ScrollContent onRefresh={query.refetch}>
              {detail.status === 'resolved' ? (
                <Notice
                  tone="success"
                  icon="checkmark-circle"
                  message="This report has been handled."
                />
              ) : null}
              <ContentSection detail={detail} />
              <ReportsSection detail={detail} />
              {detail.author ? <AccountCard account={detail.author} /> : null}
            </ScrollContent>
            {detail.status === 'open' ? (
              <Footer>
                <DecisionButtons report={detail} onDecided={navigateBack} />
              </Footer>
            ) : null}
          </Screen>
        )}
      </ScreenQueryBoundary>
    </ModeratorGate>
  );
}
