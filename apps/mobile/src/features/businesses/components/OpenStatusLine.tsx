import { getOpenStatus, type Business } from '@townlane/contract';
import type { ReactNode } from 'react';

import type { TextVariant } from '@/theme';
import { Text } from '@/ui';

import { describeOpenStatus } from '../formatHours';

interface OpenStatusLineProps {
  business: Pick<Business, 'hours' | 'timeZone'>;
  now: Date;
  variant?: TextVariant;
}

/** "Open until 6 PM". Renders nothing when the hours are unknown. */
export function OpenStatusLine({
  business,
  now,
  variant = 'meta',
}: OpenStatusLineProps): ReactNode {
  if (!business.hours) return null;

  const status = getOpenStatus(business.hours, business.timeZone, now);
  const { label, detail, color } = describeOpenStatus(status);
  return (
    <Text variant={variant} color="secondary" className="shrink">
      <Text weight="semibold" color={color}>
        {label}
      </Text>{' '}
      {detail}
    </Text>
  );
}
