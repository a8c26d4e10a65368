import type { Listing, ListingKind } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { hrefs } from '@/lib';
import { Illustration, Row, type IllustrationName } from '@/ui';

import { listKeyFacts } from '../attributes';
import { formatLocation } from '../listingText';

const CAR_INSPECTION_CATEGORY_ID = 402;
const MOVERS_CATEGORY_ID = 701;

interface Suggestion {
  label: string;
  description: string;
  illustration: IllustrationName;
  categoryId: number;
  requestTitle: string;
  requestIntro: string;
}

const SUGGESTIONS: Partial<Record<ListingKind, Suggestion>> = {
  car: {
    label: 'Get an inspection quote',
    description: 'Have a local mechanic check it first',
    illustration: 'wrench',
    categoryId: CAR_INSPECTION_CATEGORY_ID,
    requestTitle: 'Used car inspection',
    requestIntro: 'I’d like a car inspected in',
  },
  realestate: {
    label: 'Get moving quotes',
    description: 'Compare local movers for free',
    illustration: 'truck',
    categoryId: MOVERS_CATEGORY_ID,
    requestTitle: 'Help with a move',
    requestIntro: 'I’m planning a move to',
  },
};

/** Opens a quote request, filled in for the service that a buyer of this listing needs next. */
export function QuoteSuggestion({ listing }: { listing: Listing }): ReactNode {
  const guardWrite = useWriteGuard();
  const suggestion = SUGGESTIONS[listing.kind];
  if (!suggestion) return null;

  const { make, model } = listing.attrs;
  const facts = [make, model, ...listKeyFacts(listing.attrs).map((fact) => fact.text)];
  const href = hrefs.newQuoteRequest({
    categoryId: suggestion.categoryId,
    cityId: listing.cityId,
    title: suggestion.requestTitle,
    description: `${suggestion.requestIntro} ${formatLocation(listing)} (${facts.filter(Boolean).join(', ')}).`,
  });
  return (
    <View className="mx-4 rounded-lg bg-primaryTint py-1">
      <Row
        label={suggestion.label}
        description={suggestion.description}
        leading={<Illustration name={suggestion.illustration} size={40} />}
        onPress={() => guardWrite(() => router.navigate(href))}
      />
    </View>
  );
}
