import { zodResolver } from '@hookform/resolvers/zod';
import { REVIEW_REPLY_LIMITS, reviewReplySchema, type Review } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { navigateBack, showToast } from '@/lib';
import { FormScreen, ScreenQueryBoundary, SignInGate, TextField, useFormFlow } from '@/ui';

import { ReviewContent } from '../components/ReviewContent';
import { useReview, useSaveReply } from '../hooks';

function ReplyForm({ review }: { review: Review }): ReactNode {
  const saveReply = useSaveReply(review.id);
  const form = useForm({
    resolver: zodResolver(reviewReplySchema),
    values: { text: review.reply?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const flow = useFormFlow({
    form,
    async onSubmit(input) {
      await saveReply.mutateAsync(input);
      showToast('success', 'Reply posted');
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={review.reply ? 'Edit your reply' : 'Reply to review'}
      flow={flow}
      submitLabel="Post reply"
    >
      <View className="rounded-md border border-divider p-4">
        <ReviewContent review={review} />
      </View>
      <TextField
        form={form}
        name="text"
        label="Your reply"
        hint="It appears under the review, where everyone can read it."
        placeholder="Say thanks, or how you’ll make it right"
        characterLimit={REVIEW_REPLY_LIMITS.max}
        multiline
      />
    </FormScreen>
  );
}

export function ReplyFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignInGate>
      <ScreenQueryBoundary query={useReview(id)} layout="form">
        {(review) => <ReplyForm review={review} />}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
