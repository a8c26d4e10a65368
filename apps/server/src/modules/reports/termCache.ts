import type { Pool } from 'pg';

import type { Context } from '../../context';
import { listScreeningTerms, type ScreeningTerm } from './queries';

const TERM_CACHE_TTL_MS = 5_000;

const cacheByPool = new WeakMap<Pool, { terms: Promise<ScreeningTerm[]>; loadedAtMs: number }>();

/** Concurrent callers share one query, and a failed query is not cached. */
export function getCachedTerms({ pool, now }: Context): Promise<ScreeningTerm[]> {
  const cached = cacheByPool.get(pool);
  if (cached && Math.abs(now.getTime() - cached.loadedAtMs) < TERM_CACHE_TTL_MS) {
    return cached.terms;
  }

  const terms = listScreeningTerms(pool);
  cacheByPool.set(pool, { terms, loadedAtMs: now.getTime() });
  terms.catch(() => cacheByPool.delete(pool));
  return terms;
}
