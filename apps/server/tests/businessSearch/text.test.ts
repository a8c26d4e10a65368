import { CAFE_CATEGORY_ID, ELECTRICAL_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { describe, expect, it } from 'vitest';

import { createSearchCity } from '../support/searchCity';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('matching', () => {
  it.each([
    ['bens', "Ben's"],
    ["Ben's", "Ben's"],
    ['ben’s', "Ben's"],
    ['cafe', 'Café Luz'],
    ['cafe\u0301', 'Café Luz'],
    ['strasse', 'Straße 9'],
    ['inş', 'Yılmaz İnşaat'],
    ['ins', 'Yılmaz İnşaat'],
    ['kirtasiye', 'Kırtasiye Ada'],
    ['上海', '老字号上海饭店'],
    ['海', '老字号上海饭店'],
    ['ktv', '上海KTV'],
    ['ラーメン', '東京ラーメン横丁'],
    ['กาแฟ', 'ร้านกาแฟสด'],
    ['ПЕКАР', 'Пекарня Мир'],
    ['rye and co', 'Rye & Co'],
    ['co rye', 'Rye & Co'],
    ['wifi', 'Wi-Fi Works'],
    ['wi-fi', 'Wi-Fi Works'],
    ['Donaudampfschifffahrtsgesellschaft', 'Donaudampfschifffahrtsgesellschaft'],
  ])('finds %s in %s without a correction', async (q, name) => {
    const { addBusiness, fetchPage } = await createSearchCity(server);
    await addBusiness({ name });
    await addBusiness({ name: 'Other' });

    expect(await fetchPage({ q })).toMatchObject({ items: [{ name }], correctedQuery: null });
  });

  it.each(['plumbing', 'plumber', 'plumbers', 'plu'])('finds a category by "%s"', async (q) => {
    const { addBusiness, listNames } = await createSearchCity(server);
    await addBusiness({ name: 'Northside' });
    await addBusiness({ name: 'Other', categoryId: CAFE_CATEGORY_ID });

    expect(await listNames({ q })).toEqual(['Northside']);
  });

  it('requires every word', async () => {
    const { addBusiness, listNames } = await createSearchCity(server);
    await addBusiness({ name: 'Northside', description: 'Emergency call-outs.' });
    await addBusiness({ name: 'Lakeview' });

    expect(await listNames({ q: 'emergency plumber' })).toEqual(['Northside']);
  });

  it.each(['coffee', 'coffee shop'])(
    'ranks "%s" by name, category, then description',
    async (q) => {
      const { addBusiness, listNames } = await createSearchCity(server);
      const description = 'Next to the coffee shop.';
      const cafe = { categoryId: CAFE_CATEGORY_ID, description };
      await addBusiness({ name: 'Third', description, rating: { average: 5, count: 9 } });
      await addBusiness({ name: 'Second', ...cafe, rating: { average: 4, count: 9 } });
      await addBusiness({ name: 'First Coffee Shop', ...cafe });

      expect(await listNames({ q, limit: 1 })).toEqual(['First Coffee Shop', 'Second', 'Third']);
    },
  );

  it.each(['%', '_', 'x & y', "'", ':*', '\\', '!(', '^zz', '#zz', '🍕', "z':* | 'n"])(
    'treats %s as text',
    async (q) => {
      const { addBusiness, listNames } = await createSearchCity(server);
      await addBusiness();

      expect(await listNames({ q })).toEqual([]);
    },
  );

  it('finds a name with an operator in it', async () => {
    const { addBusiness, listNames } = await createSearchCity(server);
    await addBusiness({ name: 'A & B' });

    expect(await listNames({ q: 'a & b' })).toEqual(['A & B']);
  });
});

describe('typo correction', () => {
  it.each([
    ['plumbr', 'plumber'],
    ['lumber', 'plumber'],
    ['plumbber', 'plumber'],
    ['plubmer', 'plumber'],
    ['plmuber', 'plumber'],
    ['olumber', 'plumber'],
    ['nortside plumbr', 'northside plumber'],
    ['nortsi', 'northside'],
    ['emerg', 'emergency'],
    ['xylophone', null],
  ])('corrects %s to %s', async (q, correctedQuery) => {
    const { addBusiness, fetchPage } = await createSearchCity(server);
    await addBusiness({ name: 'Northside', description: 'Emergency call-outs.' });

    const items = correctedQuery ? [{ name: 'Northside' }] : [];
    expect(await fetchPage({ q })).toMatchObject({ items, correctedQuery });
  });

  it('chooses the correction that more businesses use', async () => {
    const { addBusiness, fetchPage } = await createSearchCity(server);
    for (const name of ['Marla', 'Marta One', 'Marta Two']) await addBusiness({ name });

    expect((await fetchPage({ q: 'marxa' })).correctedQuery).toBe('marta');
  });

  it('keeps the correction on later pages', async () => {
    const { addBusiness, listNames } = await createSearchCity(server);
    for (const name of ['One', 'Two', 'Three']) await addBusiness({ name });

    expect(await listNames({ q: 'plumbr', limit: 1 })).toHaveLength(3);
  });

  it('leaves a real word alone when a filter excludes its matches', async () => {
    const { addBusiness, listNames } = await createSearchCity(server);
    await addBusiness({ name: 'Marla' });
    await addBusiness({ name: 'Marta', categoryId: ELECTRICAL_CATEGORY_ID });

    expect(await listNames({ q: 'marla', categoryId: ELECTRICAL_CATEGORY_ID })).toEqual([]);
  });

  it('never suggests a word of a deleted business', async () => {
    const { owner, addBusiness, fetchPage } = await createSearchCity(server);
    const business = await addBusiness({ name: 'Quillfeather' });
    await owner.delete(`/businesses/${business.id}`);

    expect(await fetchPage({ q: 'quilfeather' })).toMatchObject({
      items: [],
      correctedQuery: null,
    });
  });
});
