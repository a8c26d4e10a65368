import type { ListingFields } from '@townlane/contract';

import type { FormStep } from '@/ui';

export const STEP_INDEXES = { kind: 0, description: 1, location: 2, details: 3, preview: 4 };

export const STEPS: FormStep<ListingFields>[] = [
  { title: 'What are you posting?', fields: ['kind', 'dealType', 'businessId'] },
  {
    title: 'Show and describe it',
    description: 'Clear photos and an honest description get the most replies.',
    fields: ['photoUrls', 'title', 'description'],
  },
  {
    title: 'Where is it?',
    description: 'People nearby will find it first.',
    fields: ['cityId', 'district', 'lat', 'lng'],
  },
  { title: 'Price and details', fields: ['price', 'pricePeriod', 'currency', 'attrs'] },
  {
    title: 'Ready to publish?',
    description: 'This is how it will look in the market.',
    fields: [],
  },
];
