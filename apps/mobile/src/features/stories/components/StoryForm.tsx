import { zodResolver } from '@hookform/resolvers/zod';
import {
  createStorySchema,
  ERROR_CATALOGUE,
  MAX_ACTIVE_STORIES,
  mediaUrlSchema,
  STORY_CAPTION_LIMITS,
  type Business,
} from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { BusinessImage } from '@/features/businesses';
import { useRunningCampaigns } from '@/features/campaigns';
import { hrefs, navigateBack, showToast, useCurrentTime } from '@/lib';
import { useHasLargeText } from '@/theme';
import {
  Card,
  EmptyState,
  FormScreen,
  Header,
  PhotoField,
  Screen,
  ScrollContent,
  SelectField,
  Text,
  TextField,
  useFormFlow,
} from '@/ui';

import { useCreateStory } from '../hooks';
import { StoryQuota } from './StoryQuota';

const storyFormSchema = createStorySchema
  .omit({ businessId: true })
  .extend({ mediaUrl: z.string().nullable().pipe(mediaUrlSchema) });

function StoryLimitState({ businessId }: { businessId: string }): ReactNode {
  return (
    <Screen header={<Header variant="modal" title="New story" />}>
      <ScrollContent>
        <Card className="p-4">
          <StoryQuota count={MAX_ACTIVE_STORIES} />
        </Card>
        <EmptyState
          illustration="hourglass"
          title="You’ve reached the story limit"
          message={ERROR_CATALOGUE.story_limit.message}
          action={{
            label: 'Manage stories',
            onPress: () => router.dismissTo(hrefs.ownerStories(businessId)),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

interface StoryFormProps {
  business: Business;
  activeStoryCount: number;
  initialCampaignId: string | null;
}

export function StoryForm({
  business,
  activeStoryCount,
  initialCampaignId,
}: StoryFormProps): ReactNode {
  const campaigns = useRunningCampaigns(business.id, useCurrentTime());
  const hasLargeText = useHasLargeText();
  const { mutateAsync: createStory } = useCreateStory();
  const form = useForm({
    resolver: zodResolver(storyFormSchema),
    defaultValues: { mediaUrl: null, caption: '', campaignId: initialCampaignId },
  });
  const flow = useFormFlow({
    form,
    async onSubmit(fields, idempotencyKey) {
      await createStory({ input: { ...fields, businessId: business.id }, idempotencyKey });
      showToast('success', 'Your story is live');
      navigateBack();
    },
  });

  // A form that has input stays, and shows the server's refusal instead.
  const { isDirty } = form.formState;
  if (activeStoryCount >= MAX_ACTIVE_STORIES && !isDirty)
    return <StoryLimitState businessId={business.id} />;

  return (
    <FormScreen title="New story" flow={flow} submitLabel="Post story">
      <View className={hasLargeText ? 'gap-4' : 'flex-row gap-4'}>
        <View className="w-36">
          <PhotoField form={form} name="mediaUrl" label="Image" sizeClassName="h-64 w-36" />
        </View>
        <View className={hasLargeText ? 'gap-4' : 'flex-1 gap-4 pt-7'}>
          <View className="gap-1">
            <BusinessImage business={business} className="mb-1 size-11 rounded-full" />
            <Text variant="label" weight="semibold" numberOfLines={2}>
              {business.name}
            </Text>
            <Text variant="meta" color="secondary">
              Shows on Home in {business.cityName} for 24 hours. Tall photos look best.
            </Text>
          </View>
          <StoryQuota count={activeStoryCount} />
        </View>
      </View>
      <TextField
        form={form}
        name="caption"
        label="Caption"
        placeholder="What’s new today?"
        isOptional
        multiline
        style={{ minHeight: 84 }}
        characterLimit={STORY_CAPTION_LIMITS.max}
      />
      {campaigns.length > 0 || initialCampaignId ? (
        <SelectField
          form={form}
          name="campaignId"
          label="Campaign"
          hint="Viewers can open it straight from the story."
          isOptional
          options={campaigns.map(({ id, title }) => ({ value: id, label: title }))}
        />
      ) : null}
    </FormScreen>
  );
}
