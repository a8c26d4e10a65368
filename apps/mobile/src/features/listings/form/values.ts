import { normalizeDealTerms, selectKindAttrs, type ListingFields } from '@townlane/contract';
import type { UseFormReturn } from 'react-hook-form';

import { ATTRIBUTE_NAMES } from '../attributes';

export interface ListingFormProps {
  form: UseFormReturn<ListingFields, unknown, ListingFields>;
}

/** The form holds the attributes of every kind, so that changing the kind loses none. */
export function createFormValues(fields: ListingFields): ListingFields {
  const blankAttrs = Object.fromEntries(ATTRIBUTE_NAMES.map((name) => [name, null]));
  return { ...fields, attrs: { ...blankAttrs, ...fields.attrs } };
}

/** Drops what does not apply to the chosen kind. */
export function normalizeFormValues(values: ListingFields): ListingFields {
  return {
    ...values,
    ...normalizeDealTerms(values.kind, values),
    attrs: selectKindAttrs(values.kind, values.attrs),
  };
}
