import { LISTING_KINDS, type ListingFields, type ListingKind } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '@/device';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Illustration, Text, Touchable, useField } from '@/ui';

import { KINDS } from '../kinds';
import type { ListingFormProps } from './values';

export function KindField({ form }: ListingFormProps): ReactNode {
  const { haptics } = useDeviceServices();
  const { value, onChange } = useField<ListingKind, ListingFields, ListingFields>({
    form,
    name: 'kind',
  });

  function selectKind(kind: ListingKind): void {
    haptics.playSelection();
    onChange(kind);
  }

  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label="Kind of listing" className="flex-row flex-wrap gap-2.5">
        {LISTING_KINDS.map((kind) => {
          const isSelected = kind === value;
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectKind(kind)}
              fillsHeight
              containerClassName="w-[30%] grow"
              className={`items-center gap-1.5 rounded-lg border-[1.5px] px-1 py-4 ${isSelected ? 'border-primary bg-primaryTint' : 'border-divider bg-card'}`}
            >
              <Illustration name={KINDS[kind].illustration} size={52} />
              <Text
                variant="detail"
                weight="semibold"
                color={isSelected ? 'primary' : 'main'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="text-center"
              >
                {KINDS[kind].label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="meta" color="subtle">
        {KINDS[value].examples}
      </Text>
    </View>
  );
}
