import { zodResolver } from '@hookform/resolvers/zod';
import { moderationReasonSchema, REASON_LIMITS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { INLINE_ERROR_META } from '@/api';
import { ChoiceChips, FormSheet, TextField, useFormFlow, type SheetProps } from '@/ui';

import { hideContent, rejectClaim, suspendAccount } from '../api';
import { useModerationMutation } from '../hooks';

const VIOLATION_REASONS = [
  { label: 'Scam', value: 'Scams and requests to pay in advance aren’t allowed on Townlane.' },
  { label: 'Spam', value: 'Spam and repeated advertising aren’t allowed on Townlane.' },
  { label: 'Misleading', value: 'False or misleading claims aren’t allowed on Townlane.' },
  { label: 'Abuse', value: 'Insults, threats and hate aren’t allowed on Townlane.' },
  { label: 'Explicit', value: 'Sexual or violent content isn’t allowed on Townlane.' },
  {
    label: 'Illegal',
    value: 'Illegal or dangerous goods and services aren’t allowed on Townlane.',
  },
];

const CLAIM_REASONS = [
  {
    label: 'Not enough proof',
    value: 'Please add a document that shows your name and the business’s.',
  },
  { label: 'No answer', value: 'We couldn’t reach you at the number you gave.' },
  { label: 'Not the owner', value: 'The business told us that you don’t act for it.' },
];

const SANCTIONS = {
  hide: {
    title: 'Hide from everyone?',
    message: 'Its author will see your reason. You can restore it from History.',
    submitLabel: 'Hide it',
    successMessage: 'Hidden',
    sendRequest: hideContent,
    reasonPresets: VIOLATION_REASONS,
  },
  suspend: {
    title: 'Suspend this account?',
    message:
      'They’re signed out, and their posts are hidden until you reinstate them. They’ll see your reason at sign-in.',
    submitLabel: 'Suspend account',
    successMessage: 'Account suspended',
    sendRequest: suspendAccount,
    reasonPresets: VIOLATION_REASONS,
  },
  rejectClaim: {
    title: 'Reject this claim?',
    message: 'They’ll see your reason, and can send a new claim.',
    submitLabel: 'Reject claim',
    successMessage: 'Claim rejected',
    sendRequest: rejectClaim,
    reasonPresets: CLAIM_REASONS,
  },
};

interface SanctionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  type: keyof typeof SANCTIONS;
  /** A report's id for `hide`, a user's for `suspend`, and a claim's for `rejectClaim`. */
  id: string;
  onDone?: () => void;
}

export function SanctionSheet({
  type,
  id,
  onDone,
  isOpen,
  onClose,
}: SanctionSheetProps): ReactNode {
  const { sendRequest, successMessage, reasonPresets, ...texts } = SANCTIONS[type];
  const sanction = useModerationMutation(sendRequest, successMessage, INLINE_ERROR_META);
  const form = useForm({
    resolver: zodResolver(moderationReasonSchema),
    defaultValues: { reason: '' },
  });
  const flow = useFormFlow({
    form,
    async onSubmit({ reason }) {
      await sanction.mutateAsync({ id, reason });
      onClose();
      onDone?.();
    },
  });
  const currentReason = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormSheet {...texts} isOpen={isOpen} onClose={onClose} flow={flow} isDestructive>
      <ChoiceChips
        label="Common reasons"
        options={reasonPresets}
        value={currentReason}
        onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Choose one above, or write your own"
        characterLimit={REASON_LIMITS.max}
        multiline
      />
    </FormSheet>
  );
}
