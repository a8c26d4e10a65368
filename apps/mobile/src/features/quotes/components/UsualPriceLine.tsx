import type { QuoteRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPrice } from '@/lib';
import { Icon, Text } from '@/ui';

import { useQuoteMarket } from '../hooks';

interface UsualPriceLineProps {
  request: Pick<QuoteRequest, 'categoryId' | 'categoryName' | 'cityId' | 'cityName'>;
}

/** Renders nothing until enough offers have been accepted in the category and city. */
export function UsualPriceLine({ request }: UsualPriceLineProps): ReactNode {
  const range = useQuoteMarket(request.cityId, request.categoryId)?.usualPriceRange;
  if (!range) return null;

  const low = formatPrice(range.low, range.currency);
  const high = formatPrice(range.high, range.currency);
  // A plural name such as "Movers" does not read well before "jobs".
  const { categoryName, cityName } = request;
  const subject = categoryName.endsWith('s') ? 'Jobs like this' : `${categoryName} jobs`;
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name="stats-chart" size={15} color="primary" />
      <Text variant="meta" color="secondary" className="flex-1">
        {subject} in {cityName} usually cost {low === high ? `about ${low}` : `${low}–${high}`}
      </Text>
    </View>
  );
}
