import {
  END_BEFORE_START_MESSAGE,
  getPeriodDurationMs,
  getPeriodStatus,
  type Period,
} from '@townlane/contract';
import type { z } from 'zod';

/** A new record must also end in the future; an edit may end one early. */
export function addPeriodRules<Schema extends z.ZodType<Period>>(
  schema: Schema,
  { isNew }: { isNew: boolean },
): Schema {
  return schema
    .refine((period) => getPeriodDurationMs(period) > 0, {
      path: ['endsAt'],
      error: END_BEFORE_START_MESSAGE,
    })
    .refine((period) => !isNew || getPeriodStatus(period, new Date()) !== 'ended', {
      path: ['endsAt'],
      error: 'That time has already passed. Choose a later one.',
    });
}
