import {
  DESCRIPTION_LIMITS,
  MAX_OPEN_QUOTE_REQUESTS,
  MAX_QUOTE_REQUEST_PHOTOS,
  QUOTE_ERRORS,
  TITLE_LIMITS,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryField } from '@/features/categories';
import { Notice, PhotoListField, TextField } from '@/ui';

import { useQuoteSummary } from '../hooks';
import type { RequestStepProps } from '../requestFormSchema';
import { AudienceNotice } from './AudienceNotice';

export function RequestJobStep({ form, city, category }: RequestStepProps): ReactNode {
  const openRequestCount = useQuoteSummary().data?.openRequestCount ?? 0;
  return (
    <>
      {openRequestCount >= MAX_OPEN_QUOTE_REQUESTS ? (
        <Notice tone="warning" message={QUOTE_ERRORS.open_request_limit.message} />
      ) : null}
      <View className="gap-2">
        <CategoryField form={form} name="categoryId" label="Category" />
        {category ? <AudienceNotice city={city} category={category} /> : null}
      </View>
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="The job in a few words"
        characterLimit={TITLE_LIMITS.max}
      />
      <TextField
        form={form}
        name="description"
        label="Description"
        isOptional
        multiline
        placeholder="More detail gets you firmer prices"
        hint={category?.quoteHint}
        characterLimit={DESCRIPTION_LIMITS.max}
      />
      <PhotoListField
        form={form}
        name="photoUrls"
        label="Photos"
        isOptional
        hint="Only the receiving businesses see them."
        maxCount={MAX_QUOTE_REQUEST_PHOTOS}
      />
    </>
  );
}
