import { parseConfig } from '../config';
import { createContext, type Context } from '../context';
import { migrateDatabase } from '../db/migrate';
import { createDependencies } from '../dependencies';

/** Runs an operator command with the server's configuration, on a migrated database. */
export async function runCommand(action: (context: Context) => Promise<void>): Promise<void> {
  const dependencies = createDependencies(parseConfig(process.env));
  try {
    await migrateDatabase(dependencies);
    await action(createContext(dependencies));
  } finally {
    await dependencies.pool.end();
  }
}
