import {
  categoryIdSchema,
  createQuoteRequestSchema,
  type Category,
  type City,
} from '@townlane/contract';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** Every field has a value in the form, and the category is null until it is chosen. */
export const requestFormSchema = createQuoteRequestSchema.required().extend({
  categoryId: categoryIdSchema.nullable().pipe(categoryIdSchema),
});

export type RequestFormValues = z.input<typeof requestFormSchema>;

export interface RequestStepProps {
  form: UseFormReturn<RequestFormValues, unknown, z.output<typeof requestFormSchema>>;
  city: City;
  category: Category | undefined;
}
