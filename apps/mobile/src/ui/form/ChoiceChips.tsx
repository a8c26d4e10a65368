import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '../primitives/Chip';
import type { Option } from '../primitives/option';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface ChoiceChipsProps<Value> extends Omit<FieldFrameProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled group of radio chips that needs no form. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
