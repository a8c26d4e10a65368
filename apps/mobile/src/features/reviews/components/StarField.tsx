import { STAR_VALUES } from '@townlane/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useDeviceServices } from '@/device';
import { formatCount } from '@/lib';
import { FieldFrame, Icon, Text, Touchable, useField, type FieldProps } from '@/ui';

const RATING_LABELS = ['Tap to rate', 'Poor', 'Could be better', 'Okay', 'Good', 'Excellent'];

/** A form field whose value is 1 to 5, or 0 before a choice. */
export function StarField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value: stars, errorMessage, onChange } = useField<number, Values, Output>(props);
  const { haptics } = useDeviceServices();

  function selectStars(starValue: number): void {
    haptics.playSelection();
    onChange(starValue);
  }

  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <View
        className={`items-center gap-1 rounded-md border-[1.5px] py-3 ${errorMessage ? 'border-error' : 'border-divider'}`}
      >
        <View role="radiogroup" aria-label={props.label} className="flex-row">
          {STAR_VALUES.map((starValue) => (
            <Touchable
              key={starValue}
              role="radio"
              aria-label={formatCount(starValue, 'star')}
              aria-checked={starValue === stars}
              onPress={() => selectStars(starValue)}
              className="size-[52px] items-center justify-center"
            >
              <Icon
                name={starValue <= stars ? 'star' : 'star-outline'}
                color={starValue <= stars ? 'star' : 'subtle'}
                size={38}
              />
            </Touchable>
          ))}
        </View>
        <Text variant="label" weight="semibold" color={stars === 0 ? 'subtle' : 'main'}>
          {RATING_LABELS[stars]}
        </Text>
      </View>
    </FieldFrame>
  );
}
