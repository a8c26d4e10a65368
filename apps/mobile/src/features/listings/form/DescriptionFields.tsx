import { DESCRIPTION_LIMITS, MAX_LISTING_PHOTOS, TITLE_LIMITS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PhotoListField, TextField } from '@/ui';

import { KINDS } from '../kinds';
import type { ListingFormProps } from './values';

export function DescriptionFields({ form }: ListingFormProps): ReactNode {
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <>
      <PhotoListField
        form={form}
        name="photoUrls"
        label="Photos"
        isOptional
        maxCount={MAX_LISTING_PHOTOS}
      />
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder={KINDS[kind].titlePlaceholder}
        characterLimit={TITLE_LIMITS.max}
      />
      <TextField
        form={form}
        name="description"
        label="Description"
        isOptional
        multiline
        placeholder={KINDS[kind].descriptionPlaceholder}
        characterLimit={DESCRIPTION_LIMITS.max}
      />
    </>
  );
}
