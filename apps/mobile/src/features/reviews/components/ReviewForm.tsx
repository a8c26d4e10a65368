import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReviewSchema,
  REVIEW_TEXT_LIMITS,
  type Business,
  type Review,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BusinessSummary } from '@/features/businesses';
import { navigateBack, showToast } from '@/lib';
import { FormScreen, HiddenNotice, TextField, useFormFlow } from '@/ui';

import { useSaveReview } from '../hooks';
import { StarField } from './StarField';

interface ReviewFormProps {
  business: Business;
  /** The user's existing review. */
  review: Review | null;
}

export function ReviewForm({ business, review }: ReviewFormProps): ReactNode {
  const saveReview = useSaveReview(business.id, review?.id);
  const form = useForm({
    resolver: zodResolver(createReviewSchema),
    // A refetch may bring a newer review than the cached one. Typed input stays.
    values: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const flow = useFormFlow({
    form,
    async onSubmit(input, idempotencyKey) {
      await saveReview.mutateAsync({ input, idempotencyKey });
      showToast('success', review ? 'Review updated' : 'Thanks for your review');
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={review ? 'Edit your review' : 'Write a review'}
      flow={flow}
      submitLabel={review ? 'Save review' : 'Post review'}
    >
      <BusinessSummary business={business} />
      <HiddenNotice reason={review?.hiddenReason ?? null} />
      <StarField form={form} name="stars" label="Your rating" />
      <TextField
        form={form}
        name="text"
        label="Your review"
        hint={`At least ${REVIEW_TEXT_LIMITS.min} characters. It’s public, and shows your name.`}
        placeholder="What did you come for, and how did it go?"
        characterLimit={REVIEW_TEXT_LIMITS.max}
        multiline
      />
    </FormScreen>
  );
}
