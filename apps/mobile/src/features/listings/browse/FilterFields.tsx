import { JOB_TYPE_LABELS } from '@townlane/contract';
import type { ComponentType, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentCity } from '@/features/cities';
import { ChoiceField, FieldRow, IntegerField, PriceField } from '@/ui';

import { ATTRIBUTES, listOptions } from '../attributes';
import { CurrencyField } from '../components/CurrencyField';
import { MeasureField } from '../components/MeasureField';
import { MILEAGE_UNIT } from '../units';
import type { FilterForm } from './filterForm';
import type { FilterName } from './filters';

const ANY_OPTION = { value: null, label: 'Any' };
const ROOM_OPTIONS = [
  ANY_OPTION,
  ...[1, 2, 3, 4, 5].map((rooms) => ({ value: rooms, label: `${rooms}+` })),
];
const JOB_TYPE_OPTIONS = [ANY_OPTION, ...listOptions(JOB_TYPE_LABELS)];

interface FilterFieldsProps {
  form: FilterForm;
}

function PriceFields({ form }: FilterFieldsProps): ReactNode {
  const city = useCurrentCity();
  const [kind, currency] = useWatch({ control: form.control, name: ['kind', 'currency'] });
  const noun = kind === 'job' ? 'monthly pay' : 'price';
  const fieldProps = { form, currency: currency ?? city.currency, placeholder: 'Any' };
  return (
    <>
      <FieldRow>
        <PriceField {...fieldProps} name="minPrice" label={`Min ${noun}`} />
        <PriceField {...fieldProps} name="maxPrice" label={`Max ${noun}`} />
      </FieldRow>
      <CurrencyField form={form} name="currency" label="Currency" />
    </>
  );
}

function RoomsFields({ form }: FilterFieldsProps): ReactNode {
  return (
    <ChoiceField
      form={form}
      name="minRooms"
      label={ATTRIBUTES.rooms.label}
      options={ROOM_OPTIONS}
    />
  );
}

function YearFields({ form }: FilterFieldsProps): ReactNode {
  return (
    <FieldRow>
      <IntegerField form={form} name="minYear" label="From year" placeholder="Any" />
      <IntegerField form={form} name="maxYear" label="To year" placeholder="Any" />
    </FieldRow>
  );
}

function MileageFields({ form }: FilterFieldsProps): ReactNode {
  return (
    <MeasureField
      form={form}
      name="maxMileageKm"
      label="Max mileage"
      placeholder="Any"
      unit={MILEAGE_UNIT}
    />
  );
}

function JobTypeFields({ form }: FilterFieldsProps): ReactNode {
  return (
    <ChoiceField
      form={form}
      name="jobType"
      label={ATTRIBUTES.jobType.label}
      options={JOB_TYPE_OPTIONS}
    />
  );
}

const FIELDS_BY_FILTER: Record<FilterName, ComponentType<FilterFieldsProps>> = {
  price: PriceFields,
  rooms: RoomsFields,
  year: YearFields,
  mileageKm: MileageFields,
  jobType: JobTypeFields,
};

export function FilterFields({ name, form }: FilterFieldsProps & { name: FilterName }): ReactNode {
  const Fields = FIELDS_BY_FILTER[name];
  return <Fields form={form} />;
}
