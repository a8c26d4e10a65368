import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExternalApps } from '@/device';
import { BusinessFact, formatWebsite } from '@/features/businesses';
import { formatTimestamp } from '@/lib';
import { ExpandableText, SectionHeader } from '@/ui';

export function AboutSection({ business }: { business: Business }): ReactNode {
  const { callPhone, openWebsite } = useExternalApps();
  const { description, phone, website } = business;
  const joinMonth = formatTimestamp(business.createdAt, 'monthYear', business.timeZone);

  return (
    <View className="mx-4 border-t border-divider pt-2">
      <SectionHeader title="About" />
      {description ? (
        <View className="pb-2">
          <ExpandableText text={description} />
        </View>
      ) : null}
      {phone ? (
        <BusinessFact
          icon="call-outline"
          text={business.formattedPhone ?? phone}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {website ? (
        <BusinessFact
          icon="globe-outline"
          text={formatWebsite(website)}
          onPress={() => openWebsite(website)}
        />
      ) : null}
      {business.hours ? null : <BusinessFact icon="time-outline" text="Hours not listed" />}
      <BusinessFact
        icon="storefront-outline"
        text={
          business.ownerId
            ? `On Townlane since ${joinMonth}`
            : 'Hasn’t joined Townlane yet, so it can’t take messages or quote requests'
        }
      />
    </View>
  );
}
