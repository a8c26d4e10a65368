import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';

import { Cover, getIllustrationName } from '@/ui';

interface BusinessImageProps {
  business: Pick<Business, 'id' | 'logoUrl' | 'categoryIcon'> & { photoUrls?: string[] };
  /** Sets the dimensions and the radius. */
  className: string;
}

/** The logo, else the cover photo, else the category's illustration. */
export function BusinessImage({ business, className }: BusinessImageProps): ReactNode {
  return (
    <Cover
      url={business.logoUrl ?? business.photoUrls?.[0]}
      illustration={getIllustrationName(business.categoryIcon)}
      gradientKey={business.id}
      className={className}
    />
  );
}
