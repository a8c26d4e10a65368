import type { SimilarBusinessQuery } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hrefs } from '@/lib';
import { Icon, Notice, Text, Touchable } from '@/ui';

import { useSimilarBusinesses } from '../hooks';

/** Warns of a likely duplicate. Renders nothing without one. */
export function SimilarBusinessNotice(query: SimilarBusinessQuery): ReactNode {
  const businesses = useSimilarBusinesses(query);
  if (businesses.length === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="copy"
      title="Is it already listed?"
      message="We found a similar name at this spot. If that isn’t your business, go ahead and publish."
    >
      {businesses.map((business) => (
        <Touchable
          key={business.id}
          role="link"
          onPress={() => router.push(hrefs.business(business.id))}
          className="min-h-11 flex-row items-center gap-2"
        >
          <Text variant="detail" color="secondary" className="flex-1">
            <Text weight="semibold" color="main">
              {business.name}
            </Text>
            {` · ${business.address}`}
          </Text>
          <Icon name="chevron-forward" size={16} color="warning" />
        </Touchable>
      ))}
    </Notice>
  );
}
