import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Switch } from '../primitives/Switch';
import { Text } from '../primitives/Text';
import { useField, type FieldProps } from './useField';

export function SwitchField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value, onChange } = useField<boolean, Values, Output>(props);
  return (
    <View className="min-h-11 flex-row items-center gap-4">
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {props.label}
        </Text>
        {props.hint ? (
          <Text variant="meta" color="subtle">
            {props.hint}
          </Text>
        ) : null}
      </View>
      <Switch label={props.label} value={value} onChange={onChange} />
    </View>
  );
}
