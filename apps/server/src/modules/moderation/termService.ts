import {
  countCodePoints,
  ERROR_CATALOGUE,
  MAX_WATCHED_TERMS,
  WATCHED_TERM_LIMITS,
  type Page,
  type PageQuery,
  type WatchedTerm,
} from '@townlane/contract';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { foldPhrase } from '../reports';
import { logAction } from './logAction';
import { deleteTerm, insertTerm, listTerms, lockAndCountTerms } from './termQueries';

export async function getTermPage(
  { db }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<WatchedTerm>> {
  const rows = await listTerms(db, parseCursor(cursor, timeKeysetSchema), limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function addWatchedTerm(
  context: Context,
  moderatorId: string,
  text: string,
): Promise<WatchedTerm> {
  const foldedText = foldPhrase(text);
  if (countCodePoints(foldedText) < WATCHED_TERM_LIMITS.min) {
    throw createFieldError('text', `Use at least ${WATCHED_TERM_LIMITS.min} letters or digits.`);
  }
  if ((await lockAndCountTerms(context.db)) >= MAX_WATCHED_TERMS) throw new ApiError('term_limit');

  const term = await insertTerm(context.db, text, foldedText, context.now);
  if (!term) {
    throw new ApiError('term_exists', { fields: { text: ERROR_CATALOGUE.term_exists.message } });
  }
  await logAction(context, { type: 'add_term', moderatorId, term: text });
  return term;
}

export async function removeWatchedTerm(
  context: Context,
  moderatorId: string,
  termId: string,
): Promise<void> {
  const term = await deleteTerm(context.db, termId);
  if (term) await logAction(context, { type: 'remove_term', moderatorId, term: term.text });
}
