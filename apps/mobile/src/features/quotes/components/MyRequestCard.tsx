import { isQuoteRequestOpen, type CustomerQuoteRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount, formatPrice, formatTimeAgo } from '@/lib';
import { useHasLargeText } from '@/theme';
import { Icon, Text, TouchableCard, type IconName } from '@/ui';

import { getRequestBadge } from '../formatQuotes';
import { useOpenRequest } from '../navigationHooks';
import { RequestSummary } from './RequestSummary';

function describeOffers(
  { acceptedOffer, offerCount, lowestPrice, currency }: CustomerQuoteRequest,
  isOpen: boolean,
): { icon: IconName; text: string } {
  const countText = formatCount(offerCount, 'offer');
  if (acceptedOffer) {
    return { icon: 'ribbon-outline', text: `${countText} · hired ${acceptedOffer.business.name}` };
  }
  if (offerCount === 0) {
    return { icon: 'hourglass-outline', text: isOpen ? 'Waiting for offers' : 'No offers' };
  }
  if (!isOpen || lowestPrice === null) return { icon: 'pricetags-outline', text: countText };

  const separator = offerCount === 1 ? '·' : 'from';
  return {
    icon: 'pricetags',
    text: `${countText} ${separator} ${formatPrice(lowestPrice, currency)}`,
  };
}

interface MyRequestCardProps {
  request: CustomerQuoteRequest;
  now: Date;
}

export function MyRequestCard({ request, now }: MyRequestCardProps): ReactNode {
  const openRequest = useOpenRequest();
  const hasLargeText = useHasLargeText();
  const isOpen = isQuoteRequestOpen(request, now);
  const { icon, text } = describeOffers(request, isOpen);
  const needsDecision = isOpen && request.lowestPrice !== null;
  const color = needsDecision ? 'primary' : 'secondary';

  return (
    <TouchableCard onPress={() => openRequest(request)} className="p-3">
      <RequestSummary request={request} badge={getRequestBadge(request, now)} />
      <View className="mt-3 flex-row items-center gap-2 border-t border-divider px-1 pt-3">
        <Icon name={icon} size={16} color={color} />
        <Text
          variant="detail"
          weight={needsDecision ? 'semibold' : 'regular'}
          color={color}
          numberOfLines={2}
          className="flex-1"
        >
          {text}
        </Text>
        {request.acceptedOffer || hasLargeText ? null : (
          <Text variant="meta" color="subtle">
            {formatTimeAgo(request.createdAt, now)}
          </Text>
        )}
        <Icon name="chevron-forward" size={16} color="subtle" />
      </View>
    </TouchableCard>
  );
}
