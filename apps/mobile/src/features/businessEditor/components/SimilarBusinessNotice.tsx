import type { Business, SimilarBusinessQuery } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ClaimSuggestions } from '@/features/claims';
import { hrefs } from '@/lib';
import { Icon, Notice, Text, Touchable } from '@/ui';

import { useSimilarBusinesses } from '../hooks';

function DuplicateWarning({ businesses }: { businesses: Business[] }): ReactNode {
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
          onPress={() => router.navigate(hrefs.business(business.id))}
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

/** Offers the likely duplicates that can be claimed, and warns of the others. */
export function SimilarBusinessNotice(query: SimilarBusinessQuery): ReactNode {
  const businesses = useSimilarBusinesses(query);
  return (
    <>
      <ClaimSuggestions businesses={businesses.filter(({ ownerId }) => ownerId === null)} />
      <DuplicateWarning businesses={businesses.filter(({ ownerId }) => ownerId !== null)} />
    </>
  );
}
