import { useRef, useState } from 'react';
import {
  get,
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { RequestError } from '@/api';
import { useDeviceServices } from '@/device';

export interface FormStep<Values extends FieldValues> {
  title: string;
  description?: string;
  /** Validated before the next step. An error in one of them returns to this step. */
  fields: FieldPath<Values>[];
}

interface FormFlowOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  steps?: FormStep<Values>[];
  /** `idempotencyKey` stays the same until a submission succeeds, so a retry creates one record. */
  onSubmit: (values: Output, idempotencyKey: string) => Promise<unknown>;
}

export interface FormFlow {
  step: Pick<FormStep<FieldValues>, 'title' | 'description'> | undefined;
  stepIndex: number;
  stepCount: number;
  isLastStep: boolean;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The last failure, unless its messages are shown beside their fields. */
  error: unknown;
  /** Increases with each validation failure, which scrolls to the first invalid field. */
  failureCount: number;
  goToStep: (stepIndex: number) => void;
  /** Goes to the first field that has an error set on it. */
  revealErrors: () => void;
  /** Validates the step and moves on, or submits on the last one. */
  submitStep: () => Promise<void>;
  /** Runs a save that skips validation, such as a draft's, with the same error handling. */
  runSubmission: (save: (idempotencyKey: string) => Promise<unknown>) => Promise<void>;
}

/** The steps and the submission of a form. A failure never clears the input. */
export function useFormFlow<Values extends FieldValues, Output>({
  form,
  steps = [],
  onSubmit,
}: FormFlowOptions<Values, Output>): FormFlow {
  const { generateUuid, haptics, crashReporter } = useDeviceServices();
  const { isDirty } = useFormState({ control: form.control });
  const [stepIndex, setStepIndex] = useState(0);
  const [status, setStatus] = useState<'editing' | 'submitting' | 'submitted'>('editing');
  const [error, setError] = useState<unknown>(null);
  const [failureCount, setFailureCount] = useState(0);
  const idempotencyKeyRef = useRef<string | null>(null);
  // State updates too late to stop the second tap of a double tap.
  const isSubmittingRef = useRef(false);

  const step = steps[stepIndex];
  const isLastStep = stepIndex >= steps.length - 1;

  function revealFirstError(isInvalid: (name: FieldPath<Values>) => boolean): void {
    const invalidStepIndex = steps.findIndex(({ fields }) => fields.some(isInvalid));
    if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
    setFailureCount((count) => count + 1);
  }

  function revealErrors(): void {
    revealFirstError((name) => form.getFieldState(name).invalid);
  }

  function showFailure(failure: unknown): void {
    if (!(failure instanceof RequestError)) crashReporter.captureError(failure);

    const serverErrors = failure instanceof RequestError ? Object.entries(failure.fields) : [];
    const fieldErrors = serverErrors.filter(([name]) => get(form.getValues(), name) !== undefined);
    if (fieldErrors.length === 0) {
      setError(failure);
      return;
    }
    for (const [name, message] of fieldErrors)
      form.setError(name as FieldPath<Values>, { message });
    revealErrors();
  }

  async function runSubmission(save: (idempotencyKey: string) => Promise<unknown>): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setStatus('submitting');
    setError(null);
    try {
      idempotencyKeyRef.current ??= generateUuid();
      await save(idempotencyKeyRef.current);
      idempotencyKeyRef.current = null;
      haptics.playSuccess();
      setStatus('submitted');
    } catch (failure) {
      setStatus('editing');
      showFailure(failure);
    }
    isSubmittingRef.current = false;
  }

  async function submitStep(): Promise<void> {
    if (isLastStep) {
      await form.handleSubmit(
        (values) => runSubmission((idempotencyKey) => onSubmit(values, idempotencyKey)),
        (errors) => revealFirstError((name) => get(errors, name) !== undefined),
      )();
    } else if (await form.trigger(step?.fields)) {
      setStepIndex(stepIndex + 1);
    } else {
      setFailureCount((count) => count + 1);
    }
  }

  return {
    step,
    stepIndex,
    stepCount: steps.length,
    isLastStep,
    isSubmitting: status === 'submitting',
    hasUnsavedChanges: isDirty && status === 'editing',
    error,
    failureCount,
    goToStep: setStepIndex,
    revealErrors,
    submitStep,
    runSubmission,
  };
}
