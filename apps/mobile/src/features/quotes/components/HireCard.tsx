import type { Offer } from '@townlane/contract';
import { addHours } from 'date-fns/addHours';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { hrefs } from '@/lib';
import { Button, Card } from '@/ui';

import { formatOfferTerms } from '../formatQuotes';
import { ProgressSteps, type ProgressStep } from './ProgressSteps';

interface HireCardProps {
  offer: Offer;
  hasReviewed: boolean;
  now: Date;
}

/** Nobody reports that a job is finished, so the offer's own estimate decides. */
function hasDurationElapsed({ acceptedAt, durationDays }: Offer, now: Date): boolean {
  return acceptedAt !== null && now >= addHours(acceptedAt, durationDays * 24);
}

function listStepsAfterHire({ offer, hasReviewed, now }: HireCardProps): ProgressStep[] {
  if (hasReviewed) {
    return [
      { title: 'Review posted', description: 'Thanks for helping your neighbours.', state: 'done' },
    ];
  }
  if (!offer.business.isAvailable) return [];

  const description = 'Your review will be marked “Verified hire”.';
  if (hasDurationElapsed(offer, now)) {
    return [{ title: 'How did it go?', description, state: 'current' }];
  }
  return [
    { title: 'Arrange the job', description: 'Message them to agree on a time.', state: 'current' },
    { title: 'Leave a review', description, state: 'upcoming' },
  ];
}

/** The progress of an awarded request, which ends in an invitation to review the winner. */
export function HireCard(props: HireCardProps): ReactNode {
  const { offer, hasReviewed, now } = props;
  const guardWrite = useWriteGuard();
  const invitesReview =
    !hasReviewed && offer.business.isAvailable && hasDurationElapsed(offer, now);
  const hireStep: ProgressStep = {
    title: `You hired ${offer.business.name}`,
    description: formatOfferTerms(offer),
    state: 'done',
  };

  return (
    <Card className="gap-4 p-4">
      <ProgressSteps steps={[hireStep, ...listStepsAfterHire(props)]} />
      {invitesReview ? (
        <Button
          variant="tinted"
          icon="star"
          label="Write a review"
          onPress={() => guardWrite(() => router.navigate(hrefs.reviewForm(offer.businessId)))}
        />
      ) : null}
    </Card>
  );
}
