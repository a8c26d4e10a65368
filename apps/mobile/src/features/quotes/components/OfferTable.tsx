import type { ComparedOffer, QuoteRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount, formatPrice, useIsNarrow } from '@/lib';
import { Card, Icon, Skeleton, SkeletonBlock, Text } from '@/ui';

import { OfferRow, PRICE_COLUMN_CLASS_NAME } from './OfferRow';

// A longer price leaves no room for a duration column.
const MAX_COLUMN_PRICE_LENGTH = 6;

interface OfferTableProps {
  request: QuoteRequest;
  offers: ComparedOffer[];
  /** Includes the offers of pages that have not loaded. */
  offerCount: number;
  now: Date;
  selectedOfferId: string | undefined;
  /** Without it, the table is read-only. */
  onSelect?: (offer: ComparedOffer) => void;
}

export function OfferTable({
  request,
  offers,
  offerCount,
  now,
  selectedOfferId,
  onSelect,
}: OfferTableProps): ReactNode {
  const hasLongPrice = offers.some(
    ({ price, currency }) => formatPrice(price, currency).length > MAX_COLUMN_PRICE_LENGTH,
  );
  const isCompact = useIsNarrow() || hasLongPrice;

  return (
    <Card>
      <View className="flex-row items-center gap-2 px-3.5 py-2.5">
        <Text
          variant="caption"
          weight="semibold"
          color="subtle"
          className={`flex-1 ${onSelect ? 'pl-[30px]' : ''}`}
        >
          {formatCount(offerCount, 'offer')}
        </Text>
        {isCompact ? null : (
          <Text variant="caption" weight="semibold" color="subtle">
            Duration
          </Text>
        )}
        <View className={`flex-row items-center justify-end ${PRICE_COLUMN_CLASS_NAME}`}>
          <Text variant="caption" weight="semibold">
            Price
          </Text>
          <Icon name="arrow-up" size={13} />
        </View>
      </View>
      <View role={onSelect ? 'radiogroup' : undefined} className="overflow-hidden rounded-b-lg">
        {offers.map((offer) => (
          <OfferRow
            key={offer.id}
            request={request}
            offer={offer}
            now={now}
            isCompact={isCompact}
            isSelected={offer.id === selectedOfferId}
            onSelect={onSelect && (() => onSelect(offer))}
          />
        ))}
      </View>
    </Card>
  );
}

export function OfferTableSkeleton(): ReactNode {
  return (
    <Card className="pt-9">
      <Skeleton count={3} className="">
        <View className="flex-row gap-2.5 border-t border-divider p-3.5">
          <SkeletonBlock className="mt-2.5 size-5 rounded-full" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-4 w-3/5 rounded-xs" />
            <SkeletonBlock className="h-3 w-2/5 rounded-xs" />
            <SkeletonBlock className="h-3.5 w-full rounded-xs" />
            <SkeletonBlock className="h-5 w-1/3 rounded-xs" />
          </View>
          <SkeletonBlock className="mt-2.5 h-5 w-14 rounded-xs" />
        </View>
      </Skeleton>
    </Card>
  );
}
