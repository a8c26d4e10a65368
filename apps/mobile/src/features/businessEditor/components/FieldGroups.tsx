import { BUSINESS_NAME_LIMITS, DESCRIPTION_LIMITS, MAX_BUSINESS_PHOTOS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CategoryField } from '@/features/categories';
import { CityField } from '@/features/cities';
import { AddressPinFields } from '@/features/geocoding';
import { PhotoField, PhotoListField, SwitchField, TextField } from '@/ui';

import type { BusinessForm } from '../businessForm';
import { HoursField } from '../hours/HoursField';

interface BasicFieldsProps {
  form: BusinessForm;
  /** Shown below the name. */
  nameSuggestions?: ReactNode;
}

export function BasicFields({ form, nameSuggestions }: BasicFieldsProps): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Business name"
        characterLimit={BUSINESS_NAME_LIMITS.max}
        autoComplete="organization"
        autoCapitalize="words"
      />
      {nameSuggestions}
      <CategoryField
        form={form}
        name="categoryId"
        label="Category"
        hint="You’ll receive this category’s quote requests."
      />
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="What do you offer, and what makes you the one to call?"
        characterLimit={DESCRIPTION_LIMITS.max}
        isOptional
        multiline
      />
    </>
  );
}

export function LocationFields({ form }: { form: BusinessForm }): ReactNode {
  const [cityId, travelsToCustomers] = useWatch({
    control: form.control,
    name: ['cityId', 'travelsToCustomers'],
  });
  return (
    <>
      <SwitchField
        form={form}
        name="travelsToCustomers"
        label="I travel to customers"
        hint="Your street stays private, and the map shows only your general area."
      />
      <CityField
        form={form}
        name="cityId"
        label="City"
        onCityChange={() => form.setValue('pin', null)}
      />
      <AddressPinFields
        key={cityId}
        form={form}
        name="address"
        pinName="pin"
        cityId={cityId}
        label="Address"
        isPrivate={travelsToCustomers}
      />
    </>
  );
}

export function ContactFields({ form }: { form: BusinessForm }): ReactNode {
  return (
    <>
      <TextField form={form} name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
      <TextField
        form={form}
        name="website"
        label="Website"
        placeholder="example.com"
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
      <HoursField form={form} name="hours" label="Opening hours" />
    </>
  );
}

export function ImageFields({ form }: { form: BusinessForm }): ReactNode {
  return (
    <>
      <PhotoField
        form={form}
        name="logoUrl"
        label="Logo"
        hint="Shown in search results, offers and messages."
        isOptional
      />
      <PhotoListField
        form={form}
        name="photoUrls"
        label="Photos"
        hint="Your place, your team and your work."
        maxCount={MAX_BUSINESS_PHOTOS}
        isOptional
      />
    </>
  );
}
