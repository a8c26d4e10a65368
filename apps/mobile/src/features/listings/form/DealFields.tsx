import { hasDealType } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useMyBusinesses } from '@/features/businesses';
import { ChoiceField } from '@/ui';

import { listOptions } from '../attributes';
import { DEAL_LABELS } from '../listingText';
import type { ListingFormProps } from './values';

/** The deal type, and whose name the listing is posted in. */
export function DealFields({ form }: ListingFormProps): ReactNode {
  const [kind, businessId] = useWatch({ control: form.control, name: ['kind', 'businessId'] });
  const businessOptions = (useMyBusinesses().data ?? [])
    .filter((business) => business.status === 'active')
    .map((business) => ({ value: business.id, label: business.name }));

  return (
    <>
      {hasDealType(kind) ? (
        <ChoiceField
          form={form}
          name="dealType"
          label="Sale or rent"
          options={listOptions(DEAL_LABELS)}
        />
      ) : null}
      {businessOptions.length > 0 || businessId ? (
        <ChoiceField
          form={form}
          name="businessId"
          label="Post as"
          hint={businessId ? 'It will also show on this business’s page.' : undefined}
          options={[{ value: null, label: 'Myself' }, ...businessOptions]}
        />
      ) : null}
    </>
  );
}
