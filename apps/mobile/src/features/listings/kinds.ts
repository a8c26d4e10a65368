import type { ListingKind } from '@townlane/contract';

import type { IllustrationName } from '@/ui';

export type CardLayout = 'tile' | 'photo' | 'job';

interface KindPresentation {
  label: string;
  pluralLabel: string;
  illustration: IllustrationName;
  cardLayout: CardLayout;
  examples: string;
  titlePlaceholder: string;
  descriptionPlaceholder: string;
  sellerNoun: string;
}

export const KINDS: Record<ListingKind, KindPresentation> = {
  realestate: {
    label: 'Real estate',
    pluralLabel: 'Real estate',
    illustration: 'gardenHouse',
    cardLayout: 'photo',
    examples: 'An apartment, house, room or shop',
    titlePlaceholder: 'Sunny apartment near the park',
    descriptionPlaceholder: 'Layout, what’s included, when it’s available',
    sellerNoun: 'seller',
  },
  car: {
    label: 'Car',
    pluralLabel: 'Cars',
    illustration: 'suv',
    cardLayout: 'photo',
    examples: 'A car, van or pickup',
    titlePlaceholder: 'Toyota Corolla, one owner',
    descriptionPlaceholder: 'Service history, extras, any damage',
    sellerNoun: 'seller',
  },
  product: {
    label: 'Product',
    pluralLabel: 'Products',
    illustration: 'couch',
    cardLayout: 'tile',
    examples: 'Furniture, electronics, clothes and more',
    titlePlaceholder: 'Oak dining table, seats six',
    descriptionPlaceholder: 'Brand, size, any wear, and how to pick it up',
    sellerNoun: 'seller',
  },
  service: {
    label: 'Service',
    pluralLabel: 'Services',
    illustration: 'broom',
    cardLayout: 'tile',
    examples: 'Lessons, repairs, cleaning or care',
    titlePlaceholder: 'Guitar lessons for beginners',
    descriptionPlaceholder: 'What you do, your experience, when you’re free',
    sellerNoun: 'provider',
  },
  job: {
    label: 'Job',
    pluralLabel: 'Jobs',
    illustration: 'briefcase',
    cardLayout: 'job',
    examples: 'A position that you’re hiring for',
    titlePlaceholder: 'Weekend barista',
    descriptionPlaceholder: 'The work, the hours, who you’re looking for',
    sellerNoun: 'employer',
  },
};
