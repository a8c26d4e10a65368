import type { Message, ReportTargetType } from '@townlane/contract';

import { runInTransaction, type Context } from '../../context';
import { isUnspaced, splitWords } from '../textSearch';
import {
  findReportableContent,
  hasScreeningReport,
  listScreeningTerms,
  type ScreeningTerm,
} from './queries';
import { storeReport } from './storeReport';
import { getCachedTerms } from './termCache';

const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** Folded words joined by spaces. In a script without spaces, each character counts as a word. */
export function foldPhrase(text: string): string {
  return splitWords(text.replace(INVISIBLE_CHARACTER_PATTERN, ''))
    .flatMap((word) => (isUnspaced(word) ? Array.from(word) : word))
    .join(' ');
}

/** Matches whole words, so that "gun" does not match "burgundy". */
function findMatchingTerm(terms: ScreeningTerm[], text: string): ScreeningTerm | undefined {
  const paddedText = ` ${foldPhrase(text)} `;
  return terms.find((term) => paddedText.includes(` ${term.foldedText} `));
}

/**
 * Reports a published record that contains a watched term; the record stays visible. Call it in the
 * write's transaction, after the row is saved.
 */
export async function screenContent(
  context: Context,
  targetType: ReportTargetType,
  targetId: string,
): Promise<void> {
  const terms = await listScreeningTerms(context.db);
  if (terms.length === 0) return;

  const content = await findReportableContent(context.db, { targetType, targetId });
  if (!content?.isVisible) return;

  const { title, text, facts } = content.snapshot;
  const term = findMatchingTerm(terms, [title, text, ...facts].join(' '));
  if (!term || (await hasScreeningReport(context.db, content))) return;

  const reason = `Contains “${term.text}”`;
  await storeReport(context, { content, reporterId: null, reason, details: null });
}

/** Screens a committed message. Without a match it runs no query, because the terms are cached. */
export async function screenMessage(context: Context, { id, text }: Message): Promise<void> {
  try {
    if (!text || !findMatchingTerm(await getCachedTerms(context), text)) return;
    await runInTransaction(context, (transaction) => screenContent(transaction, 'message', id));
  } catch (error) {
    // The message is already delivered, so its sender must not receive an error.
    context.logger.error({ err: error }, 'Message screening failed');
  }
}
