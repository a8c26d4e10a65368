import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatCappedCount, hrefs } from '@/lib';
import { Card, IconCircle, Row } from '@/ui';

import { useIsModerator, useModerationSummary } from '../hooks';

/** Leads a moderator to the queue. Renders nothing for other users. */
export function ModerationRow(): ReactNode {
  const isModerator = useIsModerator();
  const summary = useModerationSummary();
  const waitingCount = summary ? summary.reportedTargetCount + summary.pendingClaimCount : 0;
  if (!isModerator) return null;

  return (
    <Card className="py-1.5">
      <Row
        leading={
          <IconCircle icon="shield-checkmark" tone={waitingCount > 0 ? 'highlight' : 'primary'} />
        }
        label="Moderation queue"
        description={
          waitingCount > 0
            ? `${formatCappedCount(waitingCount, 'item')} to review`
            : 'Reports, claims and deletion requests'
        }
        onPress={() => router.navigate(hrefs.moderation)}
      />
    </Card>
  );
}
