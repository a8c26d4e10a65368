import type { Business } from '@townlane/contract';

import { useIsBusinessOwner } from '@/features/businesses';
import type { SheetAction } from '@/ui';

import { useOpenReviewForm, useReviewSummary } from './hooks';

/** "Write review" or "Edit review". The owner has neither. */
export function useReviewAction(business: Business): SheetAction | null {
  const isBusinessOwner = useIsBusinessOwner(business);
  const ownReview = useReviewSummary(business.id).data?.ownReview;
  const onPress = useOpenReviewForm(business.id);

  if (isBusinessOwner) return null;
  if (ownReview) return { label: 'Edit review', icon: 'star', onPress };
  return { label: 'Write review', icon: 'star-outline', onPress };
}
