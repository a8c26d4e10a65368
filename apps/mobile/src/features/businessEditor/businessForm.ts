import { zodResolver } from '@hookform/resolvers/zod';
import {
  businessFieldsSchema,
  categoryIdSchema,
  geocodeResultSchema,
  type Business,
  type CreateBusinessInput,
} from '@townlane/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export const businessFormSchema = businessFieldsSchema.omit({ lat: true, lng: true }).extend({
  categoryId: categoryIdSchema.nullable().pipe(categoryIdSchema),
  pin: geocodeResultSchema.nullable(),
});

export type BusinessFormValues = z.input<typeof businessFormSchema>;
export type BusinessFormOutput = z.output<typeof businessFormSchema>;
export type BusinessForm = UseFormReturn<BusinessFormValues, unknown, BusinessFormOutput>;

export function createEmptyValues(cityId: number): BusinessFormValues {
  return {
    name: '',
    categoryId: null,
    description: '',
    phone: '',
    website: '',
    cityId,
    address: '',
    pin: null,
    travelsToCustomers: false,
    hours: null,
    logoUrl: null,
    photoUrls: [],
  };
}

export function convertToFormValues(business: Business): BusinessFormValues {
  return {
    name: business.name,
    categoryId: business.categoryId,
    description: business.description,
    phone: business.formattedPhone ?? business.phone ?? '',
    website: business.website ?? '',
    cityId: business.cityId,
    address: business.address,
    pin: { lat: business.lat, lng: business.lng, precision: business.locationPrecision },
    travelsToCustomers: business.travelsToCustomers,
    hours: business.hours,
    logoUrl: business.logoUrl,
    photoUrls: business.photoUrls,
  };
}

export function convertToInput({ pin, ...fields }: BusinessFormOutput): CreateBusinessInput {
  return { ...fields, lat: pin?.lat, lng: pin?.lng };
}

export function useBusinessForm(defaultValues: BusinessFormValues): BusinessForm {
  return useForm({ resolver: zodResolver(businessFormSchema), defaultValues });
}
