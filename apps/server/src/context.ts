import type { Database } from './db/query';
import { withTransaction } from './db/transaction';
import type { Dependencies } from './dependencies';

/** The first argument of every service function. */
export interface Context extends Dependencies {
  /** The open transaction of a write, or the pool for a read. */
  db: Database;
  /** The clock's reading when the request or job started. */
  now: Date;
}

export function createContext(dependencies: Dependencies): Context {
  return { ...dependencies, db: dependencies.pool, now: dependencies.clock() };
}

/** Runs `operation` with a context whose `db` is a new transaction, and resolves after commit. */
export function runInTransaction<Result>(
  context: Context,
  operation: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  return withTransaction(context.pool, (db) => operation({ ...context, db }));
}
