import { categorySchema, createPageSchema } from '@townlane/contract';
import {
  CAFE_CATEGORY_ID,
  FOOD_CATEGORY_ID,
  PLUMBING_CATEGORY_ID,
} from '@townlane/dev/testing/categoryIds';
import { describe, expect, it } from 'vitest';

import { getLeafCategory } from '../../src/modules/categories';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

describe('GET /categories', () => {
  it('returns every category in one page', async () => {
    const response = await server.guest.get('/categories');

    const page = createPageSchema(categorySchema).parse(response.body);
    expect(page.items.length).toBeGreaterThan(100);
    expect(page.nextCursor).toBeNull();
  });

  it('numbers the leaves of each parent consecutively, which the search filter relies on', async () => {
    const response = await server.guest.get('/categories');

    const parentIds = response.body.items.flatMap(({ parentId }) => parentId ?? []);
    expect(parentIds).toEqual(parentIds.toSorted((first, second) => first - second));
  });

  it('gives a category without a quote hint that of its parent', async () => {
    const response = await server.guest.get('/categories');

    const hints = new Map(response.body.items.map(({ id, quoteHint }) => [id, quoteHint]));
    expect(hints.get(CAFE_CATEGORY_ID)).toBe(hints.get(FOOD_CATEGORY_ID));
  });
});

describe('getLeafCategory', () => {
  it('returns a second-level category with its synonyms', async () => {
    const category = await getLeafCategory(pool, PLUMBING_CATEGORY_ID);

    expect(category.synonyms).toContain('plumber');
  });

  it.each([
    ['a top-level category', FOOD_CATEGORY_ID],
    ['an unknown id', 99_999],
  ])('rejects %s with a field error', async (_, categoryId) => {
    await expect(getLeafCategory(pool, categoryId)).rejects.toHaveProperty('fields.categoryId');
  });
});
