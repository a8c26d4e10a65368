import { zodResolver } from '@hookform/resolvers/zod';
import { createReportSchema, REPORT_DETAILS_LIMITS, type ReportTarget } from '@townlane/contract';
import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { hrefs, showToast } from '@/lib';
import { ChoiceField, FormSheet, TextField, useFormFlow } from '@/ui';

import { useCreateReport } from '../hooks';
import { OTHER_REASON, REPORT_REASONS } from '../reasons';
import { formatReportTitle } from '../targetLabels';

const reportFormSchema = createReportSchema
  .extend({ reason: z.string().min(1, 'Choose a reason.') })
  .refine(({ reason, details }) => reason !== OTHER_REASON || Boolean(details), {
    path: ['details'],
    error: 'Tell us what’s wrong.',
  });

/** Opens when it mounts. */
export function ReportSheet({ target }: { target: ReportTarget }): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  // This sheet belongs to no screen, so after a 401 it would cover sign-in.
  const isSigningIn = usePathname() === hrefs.signIn;
  const createReport = useCreateReport();
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { ...target, reason: '', details: '' },
  });
  const flow = useFormFlow({
    form,
    async onSubmit(input, idempotencyKey) {
      await createReport.mutateAsync({ input, idempotencyKey });
      setIsOpen(false);
      showToast('success', 'Thanks. A moderator will take a look.');
    },
  });
  const selectedReason = useWatch({ control: form.control, name: 'reason' });
  const reasons = [...REPORT_REASONS[target.targetType], OTHER_REASON];
  const scope =
    target.targetType === 'message'
      ? 'A moderator will see this message, but not the rest of your chat.'
      : 'A moderator will review it.';

  return (
    <FormSheet
      isOpen={isOpen && !isSigningIn}
      onClose={() => setIsOpen(false)}
      title={formatReportTitle(target.targetType)}
      message={`${scope} We never say who sent a report.`}
      flow={flow}
      submitLabel="Send report"
    >
      <ChoiceField
        form={form}
        name="reason"
        label="What’s wrong?"
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
      />
      <TextField
        form={form}
        name="details"
        label="Details"
        placeholder="Anything that helps us understand"
        isOptional={selectedReason !== OTHER_REASON}
        characterLimit={REPORT_DETAILS_LIMITS.max}
        multiline
      />
    </FormSheet>
  );
}
