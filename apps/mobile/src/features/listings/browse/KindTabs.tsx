import { LISTING_KINDS, type ListingKind } from '@townlane/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useDeviceServices } from '@/device';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Illustration, Text, Touchable } from '@/ui';

import { KINDS } from '../kinds';

interface KindTabsProps {
  value: ListingKind;
  onChange: (kind: ListingKind) => void;
}

export function KindTabs({ value, onChange }: KindTabsProps): ReactNode {
  const { haptics } = useDeviceServices();

  function selectKind(kind: ListingKind): void {
    if (kind === value) return;
    haptics.playSelection();
    onChange(kind);
  }

  return (
    <View className="mb-1.5 border-b border-divider">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="tablist" className="grow flex-row px-1.5">
          {LISTING_KINDS.map((kind) => {
            const isSelected = kind === value;
            return (
              <Touchable
                key={kind}
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectKind(kind)}
                containerClassName="min-w-12 grow"
                className={`items-center border-b-2 px-1 pb-2 pt-1 ${isSelected ? 'border-main' : 'border-page'}`}
              >
                <Illustration name={KINDS[kind].illustration} size={32} />
                <Text
                  variant="meta"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'main' : 'subtle'}
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {KINDS[kind].pluralLabel}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
