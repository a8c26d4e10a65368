import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

/** The props that every form field takes. */
export interface FieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface Field<Value> {
  value: Value;
  errorMessage: string | undefined;
  onChange: (value: Value) => void;
}

/** An array or object field nests its errors under indexes and keys. */
function findErrorMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(findErrorMessage).find(Boolean);
}

export function useField<Value, Values extends FieldValues, Output>({
  form,
  name,
}: Pick<FieldProps<Values, Output>, 'form' | 'name'>): Field<Value> {
  const { field, fieldState } = useController({ control: form.control, name });

  function handleChange(value: Value): void {
    field.onChange(value);
    // react-hook-form revalidates only after a submit, and a step's errors come before one.
    if (fieldState.invalid) void form.trigger(name);
  }

  return {
    value: field.value,
    errorMessage: findErrorMessage(fieldState.error),
    onChange: handleChange,
  };
}
