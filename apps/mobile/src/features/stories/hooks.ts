import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CreateStoryInput, Story, StoryGroup } from '@townlane/contract';
import { router } from 'expo-router';

import {
  INLINE_ERROR_META,
  invalidateScopes,
  seedQuery,
  type CreateRequest,
  type QueryScope,
  type ScopedQueryKey,
} from '@/api';
import { useWriteGuard } from '@/auth';
import { hrefs, showToast, useCurrentTime } from '@/lib';
import { useApi, useRuntime } from '@/runtime';
import { useConfirmation } from '@/ui';

import { createStory, deleteStory, fetchStoryGroup } from './api';
import { addSeenStory, dropExpiredStories } from './storyGroups';

const STORY_SCOPES: QueryScope[] = ['stories', 'dashboard', 'home'];

function getStoryGroupQueryKey(businessId: string): ScopedQueryKey {
  return ['stories', 'group', businessId];
}

/** A business's stories, without those that have expired since they were cached. */
export function useStoryGroup(businessId: string): UseQueryResult<StoryGroup> {
  const api = useApi();
  const now = useCurrentTime();
  return useQuery({
    queryKey: getStoryGroupQueryKey(businessId),
    queryFn: () => fetchStoryGroup(api, businessId),
    select: (group) => dropExpiredStories(group, now),
  });
}

/** Opens the viewer on `groups`. It starts at once from these copies and then refetches. */
export function useOpenStoryViewer(): (groups: StoryGroup[], businessId: string) => void {
  const queryClient = useQueryClient();
  return (groups, businessId) => {
    for (const group of groups) {
      seedQuery(queryClient, getStoryGroupQueryKey(group.business.id), group);
    }
    const playlist = groups.map((group) => group.business.id);
    router.navigate(hrefs.storyViewer(businessId, playlist));
  };
}

export function useMarkStorySeen(): (story: Story) => void {
  const { preferencesStore } = useRuntime();
  return (story) =>
    preferencesStore.setState(({ seenStoryExpiries }) => ({
      seenStoryExpiries: addSeenStory(seenStoryExpiries, story, new Date()),
    }));
}

export function useCreateStory(): UseMutationResult<Story, Error, CreateRequest<CreateStoryInput>> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) => createStory(api, request),
    meta: INLINE_ERROR_META,
    // After a refusal too, because the cached count was then out of date.
    onSettled: () => invalidateScopes(queryClient, STORY_SCOPES),
  });
}

/** Returns a function that asks for confirmation and then deletes a story. */
export function useConfirmStoryDeletion(): (storyId: string) => void {
  const { api, queryClient } = useRuntime();
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const { mutate } = useMutation({
    mutationFn: (storyId: string) => deleteStory(api, storyId),
    onSuccess() {
      showToast('success', 'Story deleted');
      invalidateScopes(queryClient, STORY_SCOPES);
    },
  });

  return (storyId) =>
    guardWrite(() =>
      requestConfirmation({
        title: 'Delete this story?',
        message: 'It will disappear for everyone. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
        onConfirm: () => mutate(storyId),
      }),
    );
}
