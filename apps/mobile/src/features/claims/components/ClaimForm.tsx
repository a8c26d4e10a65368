import { zodResolver } from '@hookform/resolvers/zod';
import {
  CLAIM_PROOF_LIMITS,
  createClaimSchema,
  MAX_CLAIM_PHOTOS,
  type Business,
  type Claim,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BusinessSummary } from '@/features/businesses';
import { FormScreen, Notice, PhotoListField, TextField, useFormFlow } from '@/ui';

import { useCreateClaim } from '../hooks';

interface ClaimFormProps {
  business: Business;
  /** A decided claim, whose input the form starts from. */
  previousClaim: Claim | null;
}

export function ClaimForm({ business, previousClaim }: ClaimFormProps): ReactNode {
  const createClaim = useCreateClaim(business.id);
  const form = useForm({
    resolver: zodResolver(createClaimSchema),
    defaultValues: {
      phone: previousClaim?.formattedPhone ?? '',
      proof: previousClaim?.proof ?? '',
      photoUrls: previousClaim?.photoUrls ?? [],
    },
  });
  const flow = useFormFlow({
    form,
    onSubmit: (input, idempotencyKey) => createClaim.mutateAsync({ input, idempotencyKey }),
  });

  return (
    <FormScreen title="Claim this business" flow={flow} submitLabel="Send claim">
      <BusinessSummary business={business} />
      {previousClaim?.rejectionReason ? (
        <Notice
          tone="warning"
          icon="alert-circle"
          title="We couldn’t confirm your last claim"
          message={previousClaim.rejectionReason}
        />
      ) : (
        <Notice
          icon="lock-closed"
          message="Only our moderators see what you send. Once they confirm it, the page is yours, with a verified mark."
        />
      )}
      <TextField
        form={form}
        name="phone"
        label="Phone"
        hint="We may call to confirm. The business’s own number is best."
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        form={form}
        name="proof"
        label="How can we tell it’s yours?"
        placeholder="Your role, plus a licence number or a web page that names you"
        characterLimit={CLAIM_PROOF_LIMITS.max}
        multiline
      />
      <PhotoListField
        form={form}
        name="photoUrls"
        label="Documents"
        hint="A licence, lease or bill that shows the business’s name."
        maxCount={MAX_CLAIM_PHOTOS}
        hasCover={false}
        isOptional
      />
    </FormScreen>
  );
}
