import type { CreateStoryInput, Story, StoryGroup } from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function fetchStoryGroup(api: ApiClient, businessId: string): Promise<StoryGroup> {
  return api.get(`/businesses/${businessId}/story-group`);
}

export function createStory(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateStoryInput>,
): Promise<Story> {
  return api.post('/stories', input, { idempotencyKey });
}

export function deleteStory(api: ApiClient, storyId: string): Promise<void> {
  return api.delete(`/stories/${storyId}`);
}
