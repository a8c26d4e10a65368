import type { ComparedOffer, QuoteRequest } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatHireCount } from '@/features/businesses';
import { formatCount, formatPrice, hrefs } from '@/lib';
import { useHasLargeText } from '@/theme';
import { Icon, RatingLine, Text, Touchable } from '@/ui';

import { OfferBadges } from './OfferBadges';

const COLLAPSED_NOTE_LINE_COUNT = 3;
// A longer price leaves no room for the name beside it.
const MAX_INLINE_PRICE_LENGTH = 10;
const ROW_CLASS_NAME = 'flex-row gap-2.5 p-3.5';
const STACKED_TERMS_CLASS_NAME = 'w-full flex-row flex-wrap items-center justify-between gap-x-2';

/** Shared with the table's header. A long price widens its own cell. */
export const PRICE_COLUMN_CLASS_NAME = 'min-w-16';

interface OfferRowProps {
  request: QuoteRequest;
  offer: ComparedOffer;
  now: Date;
  /** Stacks the duration under the price. */
  isCompact: boolean;
  isSelected: boolean;
  /** Makes the row a radio button. */
  onSelect?: () => void;
}

function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <View
      className={`mt-2.5 size-5 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'border-[1.5px] border-subtle'}`}
    >
      {isSelected ? <Icon name="checkmark" size={14} color="onPrimary" /> : null}
    </View>
  );
}

function OfferCells({
  request,
  offer,
  now,
  isCompact,
  isSelected,
  onSelect,
}: OfferRowProps): ReactNode {
  const { name, ratingAvg, ratingCount, hireCount } = offer.business;
  const hasLargeText = useHasLargeText();
  const price = formatPrice(offer.price, offer.currency);
  const isStacked = hasLargeText || price.length > MAX_INLINE_PRICE_LENGTH;
  const inlineTermsClassName = isCompact
    ? 'flex-col-reverse items-end'
    : 'flex-row items-center gap-2';

  return (
    <View className="flex-1 gap-1.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="flex-1">
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <RatingLine
            ratingAvg={ratingAvg}
            ratingCount={ratingCount}
            details={hireCount > 0 ? [formatHireCount(hireCount)] : []}
          />
        </View>
        <View className={isStacked ? STACKED_TERMS_CLASS_NAME : inlineTermsClassName}>
          <Text variant="detail" color="secondary">
            {formatCount(offer.durationDays, 'day')}
          </Text>
          <Text variant="heading" weight="bold" className={`text-right ${PRICE_COLUMN_CLASS_NAME}`}>
            {price}
          </Text>
        </View>
      </View>
      {offer.note ? (
        <Text
          variant="detail"
          color="secondary"
          numberOfLines={onSelect && !isSelected ? COLLAPSED_NOTE_LINE_COUNT : undefined}
        >
          {offer.note}
        </Text>
      ) : null}
      <View className="min-h-[22px] flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 pr-16">
        <OfferBadges request={request} offer={offer} now={now} />
      </View>
    </View>
  );
}

export function OfferRow(props: OfferRowProps): ReactNode {
  const { offer, isSelected, onSelect } = props;
  return (
    <View className={`border-t border-divider ${isSelected ? 'bg-primaryTint' : 'bg-card'}`}>
      {onSelect ? (
        <Touchable
          role="radio"
          aria-checked={isSelected}
          onPress={onSelect}
          className={ROW_CLASS_NAME}
        >
          <RadioIndicator isSelected={isSelected} />
          <OfferCells {...props} />
        </Touchable>
      ) : (
        <View accessible className={ROW_CLASS_NAME}>
          <OfferCells {...props} />
        </View>
      )}
      {offer.business.isAvailable ? (
        <Touchable
          role="link"
          aria-label={`Profile of ${offer.business.name}`}
          onPress={() => router.navigate(hrefs.business(offer.businessId))}
          containerClassName="absolute bottom-[3px] right-0"
          className="min-h-11 flex-row items-center gap-0.5 px-2.5"
        >
          <Text variant="meta" weight="semibold" color="primary" maxFontSizeMultiplier={1.2}>
            Profile
          </Text>
          <Icon name="chevron-forward" size={13} color="primary" />
        </Touchable>
      ) : null}
    </View>
  );
}
