import type { LocationPrecision } from '@townlane/contract';
import type { ReactNode } from 'react';

import { Notice } from '@/ui';

const APPROXIMATE_REASONS = {
  street: 'We found the street, but not the door.',
  postcode: 'We found only the postal code.',
  district: 'We found only the neighborhood.',
  city: 'We couldn’t find that address.',
};

export function PinStatus({ precision }: { precision: LocationPrecision }): ReactNode {
  if (precision === 'address') {
    return (
      <Notice tone="success" icon="checkmark-circle" message="The pin is set. Drag it to adjust." />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="locate"
      title="This pin is approximate"
      message={`${APPROXIMATE_REASONS[precision]} Drag the pin to the right spot, or use your location.`}
    />
  );
}
