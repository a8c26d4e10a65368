import type { Database } from '../../db/query';
import {
  deleteOrphanedWords,
  insertMissingWords,
  listSearchScopes,
  sampleMatchingIds,
  type SearchScope,
} from './queries';
import { listDocumentWords, type SearchDocument } from './searchDocument';
import { isCorrectable } from './typos';

/** Adds the words of saved rows to their city's typo dictionary, in one statement. */
export async function recordSearchWords(
  db: Database,
  scope: SearchScope,
  rows: { id: string; document: SearchDocument }[],
): Promise<void> {
  const sourceIdByWord = new Map<string, string>();
  for (const { id, document } of rows) {
    for (const word of listDocumentWords(document).filter(isCorrectable)) {
      sourceIdByWord.set(word, id);
    }
  }
  await insertMissingWords(db, scope, sourceIdByWord);
}

/** Removes the words that no row contains any more from every dictionary. */
export async function pruneSearchWords(db: Database): Promise<void> {
  for (const scope of await listSearchScopes(db)) {
    const sourceIdByWord = new Map<string, string>();
    for (const word of await deleteOrphanedWords(db, scope)) {
      const [sourceId] = await sampleMatchingIds(db, scope, word);
      if (sourceId) sourceIdByWord.set(word, sourceId);
    }
    await insertMissingWords(db, scope, sourceIdByWord);
  }
}
