import type { Review } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useCurrentUser, useWriteGuard } from '@/auth';
import { useReportActionFactory } from '@/features/reports';
import { OverflowMenu, useConfirmation, type SheetAction } from '@/ui';

import { useDeleteReply, useDeleteReview, useOpenReplyForm, useOpenReviewForm } from '../hooks';

interface ReviewMenuProps {
  review: Review;
  isBusinessOwner: boolean;
}

export function ReviewMenu({ review, isBusinessOwner }: ReviewMenuProps): ReactNode {
  const isAuthor = useCurrentUser()?.id === review.authorId;
  const guardWrite = useWriteGuard();
  const createReportAction = useReportActionFactory();
  const requestConfirmation = useConfirmation();
  const openReviewForm = useOpenReviewForm(review.businessId);
  const openReplyForm = useOpenReplyForm(review.id);
  const deleteReview = useDeleteReview();
  const deleteReply = useDeleteReply();

  function createDeleteAction(noun: string, onConfirm: () => void): SheetAction {
    const confirmation = {
      title: `Delete your ${noun}?`,
      message: 'It will be removed for everyone. You can write a new one later.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm,
    };
    return {
      label: `Delete ${noun}`,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => guardWrite(() => requestConfirmation(confirmation)),
    };
  }

  const actions: SheetAction[] = [];
  if (isAuthor) {
    actions.push(
      { label: 'Edit review', icon: 'create-outline', onPress: openReviewForm },
      createDeleteAction('review', () => deleteReview.mutate(review.id)),
    );
  }
  if (isBusinessOwner && review.reply) {
    actions.push(
      { label: 'Edit reply', icon: 'create-outline', onPress: openReplyForm },
      createDeleteAction('reply', () => deleteReply.mutate(review.id)),
    );
  }
  if (!isAuthor) actions.push(createReportAction('review', review.id));
  if (!isBusinessOwner && review.reply) {
    actions.push(createReportAction('review_reply', review.reply.id));
  }
  return <OverflowMenu title="Review options" actions={actions} />;
}
