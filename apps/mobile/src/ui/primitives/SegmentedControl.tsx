import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '@/device';
import { MAX_CONTROL_FONT_SCALE, SHADOWS } from '@/theme';

import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SIZES = {
  regular: { track: 'rounded-md', container: 'grow', segment: 'min-h-[38px] rounded-[11px] px-2' },
  /** As wide as its labels and as tall as a Chip. */
  small: { track: 'rounded-full', container: '', segment: 'min-h-[30px] rounded-full px-3.5' },
};

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  size?: keyof typeof SIZES;
  className?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  size = 'regular',
  className = '',
}: SegmentedControlProps<Value>): ReactNode {
  const { haptics } = useDeviceServices();
  const classNames = SIZES[size];

  function selectOption(option: Option<Value>): void {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" className={`flex-row bg-field px-[3px] ${classNames.track} ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => selectOption(option)}
            containerClassName={`shrink py-[3px] ${classNames.container}`}
            className={`items-center justify-center ${classNames.segment} ${isSelected ? 'bg-thumb' : 'bg-field'}`}
            style={isSelected ? SHADOWS.card : undefined}
          >
            <Text
              variant="detail"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'main' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
