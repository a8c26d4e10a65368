import { z } from 'zod';

import { dateSchema } from '../common';

export const legalDocumentNameSchema = z.enum(['terms', 'privacy']);
export type LegalDocumentName = z.infer<typeof legalDocumentNameSchema>;

const legalSectionSchema = z.object({
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** A bulleted list that follows the paragraphs. */
  items: z.array(z.string()).optional(),
});
export type LegalSection = z.infer<typeof legalSectionSchema>;

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    updatedOn: dateSchema,
    summary: z.string(),
    sections: z.array(legalSectionSchema),
  })
  .meta({ id: 'LegalDocument' });
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

/** Who runs this server. */
export const operatorSchema = z
  .object({ name: z.string(), address: z.string().nullable(), supportEmail: z.string().nullable() })
  .meta({ id: 'Operator' });
export type Operator = z.infer<typeof operatorSchema>;
