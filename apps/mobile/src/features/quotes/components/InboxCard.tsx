import type { InboxRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate, formatPrice } from '@/lib';
import { useHasLargeText } from '@/theme';
import { Cover, Icon, Text, TouchableCard, type IconName } from '@/ui';

import { formatOfferTerms } from '../formatQuotes';
import { useOpenInboxRequest } from '../navigationHooks';
import { CustomerLine } from './CustomerLine';

interface Fact {
  icon: IconName;
  text: string;
}

function listFacts(request: InboxRequest): Fact[] {
  const { district, cityName, neededBy, budget, currency } = request;
  const facts: Fact[] = [{ icon: 'location-outline', text: district ?? cityName }];
  if (neededBy) facts.push({ icon: 'calendar-outline', text: `By ${formatDate(neededBy)}` });
  if (budget !== null) {
    facts.push({ icon: 'wallet-outline', text: `Budget ${formatPrice(budget, currency)}` });
  }
  return facts;
}

export function InboxCard({ request, now }: { request: InboxRequest; now: Date }): ReactNode {
  const openRequest = useOpenInboxRequest();
  const hasLargeText = useHasLargeText();
  const [coverUrl] = request.photoUrls;
  return (
    <TouchableCard onPress={() => openRequest(request)} className="gap-2.5 p-4">
      <CustomerLine request={request} now={now} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {request.title}
          </Text>
          {request.description ? (
            <Text variant="detail" color="secondary" numberOfLines={2}>
              {request.description}
            </Text>
          ) : null}
        </View>
        {coverUrl && !hasLargeText ? (
          <Cover
            url={coverUrl}
            illustration="camera"
            gradientKey={request.id}
            className="size-16 rounded-md"
          />
        ) : null}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {listFacts(request).map(({ icon, text }) => (
          <View key={icon} className="max-w-full flex-row items-center gap-1">
            <Icon name={icon} size={14} color="primary" />
            <Text variant="meta" weight="medium" numberOfLines={1} className="shrink">
              {text}
            </Text>
          </View>
        ))}
      </View>
      {request.offer ? (
        <View className="mt-0.5 flex-row gap-3 border-t border-divider pt-3">
          <Text variant="detail" color="secondary">
            Your offer
          </Text>
          <Text variant="detail" weight="semibold" className="flex-1 text-right">
            {formatOfferTerms(request.offer)}
          </Text>
        </View>
      ) : null}
    </TouchableCard>
  );
}
