import type { LocationPrecision } from '@townlane/contract';
import type { ReactNode } from 'react';

import { Notice } from '@/ui';

const APPROXIMATE_REASONS = {
  street: 'We found the street, but not the door.',
  postcode: 'We found only the postal code.',
  district: 'We found only the neighbourhood.',
  city: 'We couldn’t find that address.',
};

interface PinStatusProps {
  precision: LocationPrecision;
  isPrivate: boolean;
}

export function PinStatus({ precision, isPrivate }: PinStatusProps): ReactNode {
  if (isPrivate && precision !== 'city') {
    return (
      <Notice
        icon="lock-closed"
        title="Only the area is saved"
        message="The pin is approximate. Drag it if it isn’t in your part of town."
      />
    );
  }
  if (precision === 'address') {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        title="The pin is set"
        message="Directions will lead to this exact spot. Drag the pin if the entrance is elsewhere."
      />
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
