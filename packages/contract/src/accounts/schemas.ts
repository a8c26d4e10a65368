import { z } from 'zod';

import {
  cityIdSchema,
  createTextSchema,
  timestampSchema,
  uuidSchema,
  type TextLimits,
} from '../common';
import { mediaUrlSchema } from '../uploads';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const DISPLAY_NAME_LIMITS: TextLimits = { min: 1, max: 50 };

/** Stands for `users.display_name` until the user has chosen one. */
export const DEFAULT_DISPLAY_NAME = 'Townlane member';

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the 6-digit code.')
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code.'),
});
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;

/** What other users may see of an account. */
export const publicUserSchema = z
  .object({ id: uuidSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'PublicUser' });
export type PublicUser = z.infer<typeof publicUserSchema>;

export const userSchema = z
  .object({
    ...publicUserSchema.shape,
    hasDisplayName: z.boolean(),
    email: z.string(),
    phone: z.string().nullable(),
    role: z.enum(['user', 'moderator']),
    currentCityId: cityIdSchema.nullable(),
    createdAt: timestampSchema,
    deletionRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const updateUserSchema = z
  .object({
    displayName: createTextSchema(DISPLAY_NAME_LIMITS),
    avatarUrl: mediaUrlSchema.nullable(),
    phone: z
      .string()
      .trim()
      .regex(/^\+?[\d ()./-]{5,25}$/, 'Enter a phone number.')
      .nullable(),
    currentCityId: cityIdSchema.nullable(),
  })
  .partial();
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
