import {
  CONDITION_LABELS,
  FUEL_LABELS,
  JOB_TYPE_LABELS,
  PRODUCT_TYPE_LABELS,
  PROPERTY_TYPE_LABELS,
  TRANSMISSION_LABELS,
  WORKPLACE_LABELS,
  type ListingFields,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField, FieldRow, IntegerField, SelectField, TextField, type FieldProps } from '@/ui';

import { ATTRIBUTES, listOptions, type AttributeName } from '../attributes';
import { MeasureField } from '../components/MeasureField';
import { AREA_UNIT, MILEAGE_UNIT } from '../units';
import type { ListingFormProps } from './values';

function getFieldProps(
  form: ListingFormProps['form'],
  name: AttributeName,
): FieldProps<ListingFields, ListingFields> {
  return { form, name: `attrs.${name}`, label: ATTRIBUTES[name].label };
}

function RealEstateFields({ form }: ListingFormProps): ReactNode {
  return (
    <>
      <FieldRow>
        <IntegerField {...getFieldProps(form, 'rooms')} hint="0 for a studio" />
        <MeasureField {...getFieldProps(form, 'areaSqm')} isOptional unit={AREA_UNIT} />
      </FieldRow>
      <ChoiceField
        {...getFieldProps(form, 'propertyType')}
        isOptional
        options={listOptions(PROPERTY_TYPE_LABELS)}
      />
    </>
  );
}

function CarFields({ form }: ListingFormProps): ReactNode {
  return (
    <>
      <FieldRow>
        <IntegerField {...getFieldProps(form, 'year')} />
        <MeasureField {...getFieldProps(form, 'mileageKm')} unit={MILEAGE_UNIT} />
      </FieldRow>
      <FieldRow>
        <TextField
          {...getFieldProps(form, 'make')}
          isOptional
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          {...getFieldProps(form, 'model')}
          isOptional
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <ChoiceField {...getFieldProps(form, 'fuel')} isOptional options={listOptions(FUEL_LABELS)} />
      <ChoiceField
        {...getFieldProps(form, 'transmission')}
        isOptional
        options={listOptions(TRANSMISSION_LABELS)}
      />
    </>
  );
}

function ProductFields({ form }: ListingFormProps): ReactNode {
  return (
    <>
      <SelectField
        {...getFieldProps(form, 'productType')}
        isOptional
        options={listOptions(PRODUCT_TYPE_LABELS)}
      />
      <ChoiceField
        {...getFieldProps(form, 'condition')}
        isOptional
        options={listOptions(CONDITION_LABELS)}
      />
    </>
  );
}

function JobFields({ form }: ListingFormProps): ReactNode {
  return (
    <>
      <ChoiceField {...getFieldProps(form, 'jobType')} options={listOptions(JOB_TYPE_LABELS)} />
      <ChoiceField
        {...getFieldProps(form, 'workplace')}
        isOptional
        options={listOptions(WORKPLACE_LABELS)}
      />
    </>
  );
}

export function AttributeFields({ form }: ListingFormProps): ReactNode {
  const kind = useWatch({ control: form.control, name: 'kind' });
  if (kind === 'realestate') return <RealEstateFields form={form} />;
  if (kind === 'car') return <CarFields form={form} />;
  if (kind === 'product') return <ProductFields form={form} />;
  if (kind === 'job') return <JobFields form={form} />;
  return null;
}
