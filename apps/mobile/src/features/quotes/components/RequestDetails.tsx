import type { QuoteRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate, formatPrice } from '@/lib';
import { ExpandableText, Icon, PhotoGrid, Text, type IconName } from '@/ui';

type RequestContent = Pick<
  QuoteRequest,
  | 'description'
  | 'photoUrls'
  | 'categoryName'
  | 'cityName'
  | 'district'
  | 'neededBy'
  | 'budget'
  | 'currency'
>;

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  hasDivider?: boolean;
}

function Fact({ icon, label, value, hasDivider = true }: FactProps): ReactNode {
  return (
    <View
      accessible
      className={`flex-row items-center gap-2.5 border-divider ${hasDivider ? 'border-t pt-3' : ''}`}
    >
      <Icon name={icon} size={18} color="primary" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="detail" color="secondary">
          {label}
        </Text>
        <Text variant="detail" weight="semibold" className="grow text-right">
          {value}
        </Text>
      </View>
    </View>
  );
}

/** Everything that the customer entered, except the title. */
export function RequestDetails({ request }: { request: RequestContent }): ReactNode {
  const { description, photoUrls, cityName, district, neededBy, budget, currency } = request;
  return (
    <View className="gap-3">
      {description ? <ExpandableText text={description} /> : null}
      {photoUrls.length > 0 ? <PhotoGrid urls={photoUrls} /> : null}
      <Fact
        icon="grid-outline"
        label="Category"
        value={request.categoryName}
        hasDivider={description !== '' || photoUrls.length > 0}
      />
      <Fact
        icon="location-outline"
        label="Where"
        value={district ? `${district}, ${cityName}` : cityName}
      />
      <Fact
        icon="calendar-outline"
        label="Needed by"
        value={neededBy ? formatDate(neededBy, 'weekdayMonthDay') : 'Flexible'}
      />
      <Fact
        icon="wallet-outline"
        label="Budget"
        value={budget === null ? 'Open to offers' : formatPrice(budget, currency)}
      />
    </View>
  );
}
