import type { Message, ReportTargetType } from '@townlane/contract';

import { runInTransaction, type Context } from '../../context';
import { foldPhrase } from './foldPhrase';
import { inheritHide } from './inheritHide';
import {
  findReportableContent,
  hasScreeningReport,
  listScreeningTerms,
  type ScreeningTerm,
} from './queries';
import { storeReport } from './storeReport';
import { getCachedTerms } from './termCache';

/** Matches whole words, so that "gun" does not match "burgundy". */
function findMatchingTerm(terms: ScreeningTerm[], text: string): ScreeningTerm | undefined {
  const paddedText = ` ${foldPhrase(text)} `;
  const words = new Set(paddedText.split(' '));
  return terms.find(
    (term) => words.has(term.firstWord) && paddedText.includes(` ${term.foldedText} `),
  );
}

/**
 * Hides a published record that reposts a hidden one. Otherwise reports it if it contains a watched
 * term, and leaves it visible. Call it in the write's transaction, after the row is saved.
 */
export async function screenContent(
  context: Context,
  targetType: ReportTargetType,
  targetId: string,
): Promise<void> {
  const content = await findReportableContent(context.db, { targetType, targetId });
  if (!content?.isVisible) return;
  if (await inheritHide(context, content)) return;

  const terms = await listScreeningTerms(context.db);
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
