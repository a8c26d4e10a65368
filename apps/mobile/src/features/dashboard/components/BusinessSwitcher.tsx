import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { useDisclosure } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Button, Icon, RatingLine, Row, Sheet, Text, Touchable } from '@/ui';

interface BusinessSwitcherProps {
  businesses: Business[];
  selectedBusiness: Business;
  onSelect: (businessId: string) => void;
  onRegister: () => void;
}

/** The selected business. A tap lists all of the owner's businesses. */
export function BusinessSwitcher({
  businesses,
  selectedBusiness,
  onSelect,
  onRegister,
}: BusinessSwitcherProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        accessibilityHint="Lists your businesses"
        onPress={sheet.onOpen}
        containerClassName="flex-1"
        className="flex-row items-center gap-3"
      >
        <BusinessImage business={selectedBusiness} className="size-[52px] rounded-md" />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="shrink"
            >
              {selectedBusiness.name}
            </Text>
            <Icon name="chevron-down" size={16} />
          </View>
          <RatingLine
            ratingAvg={selectedBusiness.ratingAvg}
            ratingCount={selectedBusiness.ratingCount}
          />
        </View>
      </Touchable>
      <Sheet {...sheet} title="Switch business">
        {businesses.map((business) => (
          <Row
            key={business.id}
            label={business.name}
            description={`${business.categoryName} · ${business.cityName}`}
            leading={<BusinessImage business={business} className="size-12 rounded-sm" />}
            isSelected={business.id === selectedBusiness.id}
            onPress={() => {
              sheet.onClose();
              onSelect(business.id);
            }}
          />
        ))}
        <Button
          variant="tinted"
          icon="add"
          label="Register business"
          onPress={() => {
            sheet.onClose();
            onRegister();
          }}
          className="mx-4 mt-3"
        />
      </Sheet>
    </>
  );
}
