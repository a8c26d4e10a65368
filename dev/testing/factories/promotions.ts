import type {
  Business,
  Campaign,
  City,
  CreateCampaignInput,
  CreateEventInput,
  CreateStoryInput,
  EventDetail,
  Period,
  Story,
} from '@townlane/contract';
import { addHours } from 'date-fns/addHours';

import { readSuccessBody, type ApiClient } from '../apiClient';
import type { TestBackend } from '../TestBackend';
import { createTestBusiness } from './businesses';
import { uploadTestImage } from './uploads';
import { createTestUser, type TestUser } from './users';

type BusinessReference = Pick<Business, 'id'>;

/** An owner with one business, alone in a newly allocated city. */
export async function createTestPublisher(
  backend: TestBackend,
): Promise<{ owner: TestUser; business: Business; city: City }> {
  const city = await backend.allocateCity();
  const owner = await createTestUser(backend);
  return { owner, city, business: await createTestBusiness(owner, { cityId: city.id }) };
}

/** A period whose bounds are given in hours from now. */
export function createTestPeriod(startHours: number, endHours: number): Period {
  const now = new Date();
  return {
    startsAt: addHours(now, startHours).toISOString(),
    endsAt: addHours(now, endHours).toISOString(),
  };
}

/** By default it started an hour ago and runs for a week. */
export async function createTestCampaign(
  owner: ApiClient,
  business: BusinessReference,
  overrides: Partial<CreateCampaignInput> = {},
): Promise<Campaign> {
  return readSuccessBody(
    owner.post('/campaigns', {
      businessId: business.id,
      title: 'Free leak check with any repair',
      body: 'Mention Townlane when you book.',
      imageUrl: overrides.imageUrl ?? (await uploadTestImage(owner)),
      ...createTestPeriod(-1, 7 * 24),
      ...overrides,
    }),
  );
}

export async function createTestStory(
  owner: ApiClient,
  business: BusinessReference,
  overrides: Partial<CreateStoryInput> = {},
): Promise<Story> {
  const mediaUrl = overrides.mediaUrl ?? (await uploadTestImage(owner));
  return readSuccessBody(
    owner.post('/stories', { businessId: business.id, mediaUrl, ...overrides }),
  );
}

/** Posts stories with the captions "Story 1" to "Story `count`". */
export async function createTestStories(
  owner: ApiClient,
  business: BusinessReference,
  count: number,
): Promise<Story[]> {
  const stories: Story[] = [];
  for (let number = 1; number <= count; number++) {
    stories.push(await createTestStory(owner, business, { caption: `Story ${number}` }));
  }
  return stories;
}

/** By default it starts in two days, at the business's own address. */
export function createTestEvent(
  owner: ApiClient,
  business: BusinessReference,
  overrides: Partial<CreateEventInput> = {},
): Promise<EventDetail> {
  return readSuccessBody(
    owner.post('/events', {
      businessId: business.id,
      title: 'Fix a faucet workshop',
      description: 'Bring your questions. We bring the tools.',
      venueName: 'The back room',
      ...createTestPeriod(48, 50),
      ...overrides,
    }),
  );
}
