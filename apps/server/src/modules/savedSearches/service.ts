import {
  MAX_SAVED_SEARCHES,
  normalizeSearch,
  type ListingSearch,
  type SavedSearch,
} from '@townlane/contract';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { splitIntoBatches } from '../../splitIntoBatches';
import { lockUser } from '../account';
import { getCity } from '../cities';
import { parseTextQuery } from '../textSearch';
import { listMatches, type Matches } from './matchQueries';
import {
  deleteSavedSearchRow,
  findSavedSearchRow,
  listSavedSearchRows,
  updateHasAlerts,
  updateSeenTime,
  upsertSavedSearch,
  type SavedSearchRow,
} from './queries';

// The estimated cost of more searches in one statement triggers PostgreSQL's JIT compiler, which
// takes ten times as long as the searches.
const SEARCHES_PER_STATEMENT = 4;

async function listUnseenMatches({ db, now }: Context, rows: SavedSearchRow[]): Promise<Matches[]> {
  const publishedUntil = now.toISOString();
  const scopes = rows.map((row) => ({ ...row, publishedAfter: row.seenAt, publishedUntil }));
  const batches = splitIntoBatches(scopes, SEARCHES_PER_STATEMENT);
  const matches = await Promise.all(batches.map((batch) => listMatches(db, batch, now)));
  return matches.flat();
}

function buildSavedSearch(
  { userId: _userId, ...row }: SavedSearchRow,
  unseenMatches: Matches[],
): SavedSearch {
  const matches = unseenMatches.find(({ savedSearchId }) => savedSearchId === row.id);
  return { ...row, newMatchCount: matches?.listingIds.length ?? 0 };
}

async function getOwnRow({ db }: Context, userId: string, id: string): Promise<SavedSearchRow> {
  const row = await findSavedSearchRow(db, userId, id);
  if (!row) throw new ApiError('not_found');
  return row;
}

export async function listSavedSearches(context: Context, userId: string): Promise<SavedSearch[]> {
  const rows = await listSavedSearchRows(context.db, userId);
  const unseenMatches = await listUnseenMatches(context, rows);
  return rows.map((row) => buildSavedSearch(row, unseenMatches));
}

export async function getSavedSearch(
  context: Context,
  userId: string,
  id: string,
): Promise<SavedSearch> {
  const row = await getOwnRow(context, userId, id);
  return buildSavedSearch(row, await listUnseenMatches(context, [row]));
}

/** Saving an equivalent search again returns the existing one. */
export async function saveSearch(
  context: Context,
  userId: string,
  search: ListingSearch,
): Promise<SavedSearch> {
  const { db, now } = context;
  await getCity(db, search.cityId);
  if (search.q && !parseTextQuery(search.q)) {
    throw createFieldError('q', 'Use at least one letter or number to save a search.');
  }

  await lockUser(db, userId);
  const id = await upsertSavedSearch(db, userId, normalizeSearch(search), now);
  const rows = await listSavedSearchRows(db, userId);
  if (rows.length > MAX_SAVED_SEARCHES) throw new ApiError('saved_search_limit');
  return getSavedSearch(context, userId, id);
}

export async function setSearchAlerts(
  context: Context,
  userId: string,
  id: string,
  hasAlerts: boolean,
): Promise<SavedSearch> {
  const savedSearch = await getSavedSearch(context, userId, id);
  await updateHasAlerts(context.db, id, hasAlerts, context.now);
  return { ...savedSearch, hasAlerts };
}

export async function markSearchSeen(context: Context, userId: string, id: string): Promise<void> {
  await getOwnRow(context, userId, id);
  await updateSeenTime(context.db, id, context.now);
}

export async function deleteSavedSearch(
  context: Context,
  userId: string,
  id: string,
): Promise<void> {
  await getOwnRow(context, userId, id);
  await deleteSavedSearchRow(context.db, id);
}
