import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReviewSchema,
  REVIEW_TEXT_LIMITS,
  type Business,
  type Review,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { navigateBack, showToast } from '@/lib';
import { FormScreen, HiddenNotice, Text, TextField, useFormFlow } from '@/ui';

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
      <View className="flex-row items-center gap-3">
        <BusinessImage business={business} className="size-14 rounded-md" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {business.name}
          </Text>
          <Text variant="meta" color="subtle">
            {business.categoryName} · {business.district ?? business.cityName}
          </Text>
        </View>
      </View>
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
