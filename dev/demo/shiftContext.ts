import type { Context } from '@townlane/server/context';
import { add, type Duration } from 'date-fns';

/** A context at another time, so that services create records with a past. */
export function shiftContext(context: Context, duration: Duration): Context {
  return { ...context, now: add(context.now, duration) };
}
