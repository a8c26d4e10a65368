import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDisclosure } from '@/lib';
import {
  FieldFrame,
  getIllustrationName,
  Illustration,
  PickerInput,
  useField,
  type FieldProps,
} from '@/ui';

import { useCategory } from '../hooks';
import { CategorySheet } from './CategorySheet';

/** A form field whose value is the id of a leaf category. */
export function CategoryField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value, errorMessage, onChange } = useField<number | null, Values, Output>(props);
  const category = useCategory(value);
  const sheet = useDisclosure();
  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <PickerInput
        label={props.label}
        valueLabel={category?.name}
        placeholder="Choose a category"
        leading={
          category ? <Illustration name={getIllustrationName(category.icon)} size={26} /> : null
        }
        hasError={Boolean(errorMessage)}
        onPress={sheet.onOpen}
      />
      <CategorySheet {...sheet} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
