import type { Business } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { hrefs } from '@/lib';
import { MAX_CONTROL_FONT_SCALE, useHasLargeText } from '@/theme';
import { Text, Touchable } from '@/ui';

/** Offers unclaimed businesses in place of a new registration. Renders nothing without any. */
export function ClaimSuggestions({ businesses }: { businesses: Business[] }): ReactNode {
  const hasLargeText = useHasLargeText();
  if (businesses.length === 0) return null;

  return (
    <View className="gap-2 rounded-lg bg-primaryTint p-3">
      <View className="px-1">
        <Text weight="semibold">Is this your business?</Text>
        <Text variant="detail" color="secondary">
          Claim its page to keep its reviews and get a verified mark.
        </Text>
      </View>
      {businesses.map((business) => (
        <Touchable
          key={business.id}
          onPress={() => router.replace(hrefs.claim(business.id))}
          className="flex-row items-center gap-3 rounded-md bg-card p-2.5"
        >
          {hasLargeText ? null : (
            <BusinessImage business={business} className="size-11 rounded-sm" />
          )}
          <View className="flex-1">
            <Text variant="label" weight="semibold" numberOfLines={2}>
              {business.name}
            </Text>
            <Text variant="meta" color="subtle" numberOfLines={2}>
              {business.address}
            </Text>
          </View>
          <Text
            variant="label"
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="pr-1"
          >
            Claim
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
