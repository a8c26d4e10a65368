import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import type { Database } from '../../src/db/query';
import { withTransaction } from '../../src/db/transaction';
import { recordSearchWords } from '../../src/modules/textSearch';
import { runPeriodicJob } from '../support/jobs';
import { createSearchCity } from '../support/searchCity';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

async function listStoredWords(cityId: number) {
  const { rows } = await pool.query('SELECT word FROM search_words WHERE city_id = $1', [cityId]);
  return rows.map((row) => row.word);
}

it('prunes the words of a purged business', async () => {
  const { city, addBusiness } = await createSearchCity(server);
  const business = await addBusiness({ name: 'Quillfeather' });
  await pool.query('DELETE FROM businesses WHERE id = $1', [business.id]);

  await runPeriodicJob(server, 'prune_search_words');

  expect(await listStoredWords(city.id)).toEqual([]);
});

it('prunes a word that an edit removed, and keeps the new one', async () => {
  const { city, owner, addBusiness } = await createSearchCity(server);
  const business = await addBusiness({ name: 'Quillfeather' });
  await owner.patch(`/businesses/${business.id}`, { name: 'Quickflow' });

  await runPeriodicJob(server, 'prune_search_words');

  const words = await listStoredWords(city.id);
  expect(words.filter((word) => word.startsWith('qui'))).toEqual(['quickflow']);
});

it('keeps a word that another business still uses', async () => {
  const { addBusiness, listNames } = await createSearchCity(server);
  const purgedBusiness = await addBusiness({ name: 'Quillfeather One' });
  await addBusiness({ name: 'Quillfeather Two' });
  await pool.query('DELETE FROM businesses WHERE id = $1', [purgedBusiness.id]);

  await runPeriodicJob(server, 'prune_search_words');

  expect(await listNames({ q: 'quilfeather' })).toEqual(['Quillfeather Two']);
});

it('records a word without waiting for an open transaction that records it too', async () => {
  const city = await server.allocateCity();
  const recordWord = (db: Database) =>
    recordSearchWords(db, { table: 'businesses', cityId: city.id }, [
      { id: randomUUID(), document: { title: 'Quillfeather', keywords: [], body: '' } },
    ]);

  await withTransaction(pool, async (db) => {
    await recordWord(db);
    await withTransaction(pool, recordWord);
  });

  expect(await listStoredWords(city.id)).toContain('quillfeather');
});
