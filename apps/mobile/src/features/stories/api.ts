import {
  HOME_STORY_GROUP_COUNT,
  type CreateStoryInput,
  type Page,
  type Story,
  type StoryGroup,
} from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

// The first page repeats Home's groups, so it must be larger than that.
const GROUP_PAGE_SIZE = 2 * HOME_STORY_GROUP_COUNT;

export function fetchCityStoryGroups(
  api: ApiClient,
  cityId: number,
  cursor: string | undefined,
): Promise<Page<StoryGroup>> {
  return api.get('/story-groups', { cityId, cursor, limit: GROUP_PAGE_SIZE });
}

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
