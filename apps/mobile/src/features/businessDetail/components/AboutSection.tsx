import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExternalApps } from '@/device';
import { BusinessFact, formatHireCount, formatWebsite } from '@/features/businesses';
import { formatReplyTime, formatTimestamp } from '@/lib';
import { ExpandableText, SectionHeader } from '@/ui';

export function AboutSection({ business }: { business: Business }): ReactNode {
  const { callPhone, openWebsite } = useExternalApps();
  const { description, phone, website, hireCount, medianReplySeconds } = business;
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
      {hireCount > 0 ? (
        <BusinessFact icon="checkmark-circle-outline" text={formatHireCount(hireCount)} />
      ) : null}
      {medianReplySeconds === null ? null : (
        <BusinessFact icon="flash-outline" text={formatReplyTime(medianReplySeconds)} />
      )}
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
