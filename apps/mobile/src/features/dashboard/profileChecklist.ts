import type { Business } from '@townlane/contract';

import type { IconName } from '@/ui';

const MIN_USEFUL_DESCRIPTION_LENGTH = 40;

interface ChecklistItem {
  icon: IconName;
  label: string;
  description: string;
  isDone: (business: Business) => boolean;
}

export const PROFILE_CHECKLIST: ChecklistItem[] = [
  {
    icon: 'images-outline',
    label: 'Add photos',
    description: 'Show your work or your space',
    isDone: (business) => business.photoUrls.length > 0,
  },
  {
    icon: 'time-outline',
    label: 'Add opening hours',
    description: 'Show up when people filter by Open now',
    isDone: (business) => business.hours !== null,
  },
  {
    icon: 'document-text-outline',
    label: 'Say more about what you do',
    description: 'Search also looks at your description',
    isDone: (business) => business.description.length >= MIN_USEFUL_DESCRIPTION_LENGTH,
  },
  {
    icon: 'location-outline',
    label: 'Set your exact pin',
    description: 'Directions will lead to your door',
    isDone: (business) => business.travelsToCustomers || business.locationPrecision === 'address',
  },
  {
    icon: 'color-palette-outline',
    label: 'Add a logo',
    description: 'It appears on your stories and offers',
    isDone: (business) => business.logoUrl !== null,
  },
];
