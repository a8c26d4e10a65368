import type { Offer } from '@townlane/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenConversation } from '@/features/chat';
import { Button, Illustration, Sheet, Text } from '@/ui';

import { formatOfferTerms } from '../formatQuotes';

/** Opens when it mounts, and prompts the customer to message the business that they hired. */
export function HiredSheet({ offer }: { offer: Offer }): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  const openConversation = useOpenConversation();

  function messageBusiness(): void {
    setIsOpen(false);
    openConversation({ requestId: offer.requestId, businessId: offer.businessId });
  }

  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Offer accepted">
      <View className="gap-3 px-4">
        <View className="items-center rounded-lg bg-primaryTint p-5">
          <Illustration name="handshake" size={88} />
          <Text variant="heading" className="mt-2 text-center">
            {offer.business.name}
          </Text>
          <Text variant="label" color="secondary">
            {formatOfferTerms(offer)}
          </Text>
        </View>
        <Text color="secondary" className="mb-2">
          Send them a message to agree on a time and share your address.
        </Text>
        <Button icon="chatbubble-outline" label="Send a message" onPress={messageBusiness} />
        <Button variant="secondary" label="Later" onPress={() => setIsOpen(false)} />
      </View>
    </Sheet>
  );
}
