import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { formatCappedCount, useDisclosure } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { CountBadge, Icon, Row, Sheet, Text, Touchable } from '@/ui';

import { countNewRequests } from '../countNewRequests';
import { useQuoteSummary } from '../hooks';

const HEADING_CLASS_NAME = 'min-h-11 flex-row items-center gap-3 px-4 py-1';

interface InboxBusinessPickerProps {
  businesses: Business[];
  selectedBusiness: Business;
  onSelect: (businessId: string) => void;
}

function BusinessHeading({ business }: { business: Business }): ReactNode {
  return (
    <>
      <BusinessImage business={business} className="size-11 rounded-md" />
      <View className="shrink">
        <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {business.name}
        </Text>
        <Text
          variant="meta"
          color="subtle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {business.categoryName} · {business.cityName}
        </Text>
      </View>
    </>
  );
}

/** Names the business whose inbox is shown, and switches between the owner's businesses. */
export function InboxBusinessPicker({
  businesses,
  selectedBusiness,
  onSelect,
}: InboxBusinessPickerProps): ReactNode {
  const sheet = useDisclosure();
  const summary = useQuoteSummary().data;
  const otherBusinesses = businesses.filter((business) => business.id !== selectedBusiness.id);

  function selectBusiness(business: Business): void {
    sheet.onClose();
    onSelect(business.id);
  }

  function describeInbox(business: Business): string {
    const count = countNewRequests(summary, [business]);
    return count > 0 ? formatCappedCount(count, 'new request') : business.categoryName;
  }

  if (otherBusinesses.length === 0) {
    return (
      <View className={HEADING_CLASS_NAME}>
        <BusinessHeading business={selectedBusiness} />
      </View>
    );
  }
  return (
    <View>
      <Touchable
        accessibilityHint="Switches to another of your businesses"
        onPress={sheet.onOpen}
        className={HEADING_CLASS_NAME}
      >
        <BusinessHeading business={selectedBusiness} />
        <View className="ml-auto size-9 items-center justify-center rounded-full border border-divider bg-card">
          <Icon name="chevron-down" size={18} />
          <CountBadge
            count={countNewRequests(summary, otherBusinesses)}
            className="absolute -right-1.5 -top-1.5"
          />
        </View>
      </Touchable>
      <Sheet {...sheet} title="Switch business">
        {businesses.map((business) => (
          <Row
            key={business.id}
            label={business.name}
            description={describeInbox(business)}
            leading={<BusinessImage business={business} className="size-11 rounded-md" />}
            isSelected={business.id === selectedBusiness.id}
            onPress={() => selectBusiness(business)}
          />
        ))}
      </Sheet>
    </View>
  );
}
