import { parseConfig } from '../config';
import { createContext, type Context } from '../context';
import { migrateDatabase } from '../db/migrate';
import { createPool } from '../db/pool';
import { createDependencies } from '../dependencies';

/** Runs an operator command with the server's configuration, on a migrated database. */
export async function runCommand(action: (context: Context) => Promise<void>): Promise<void> {
  const serverDependencies = createDependencies(parseConfig(process.env));
  // An import's statements take as long as its file needs, so this pool has no timeout.
  const pool = createPool(serverDependencies.config, serverDependencies.logger, {});
  const dependencies = { ...serverDependencies, pool };
  try {
    await migrateDatabase(dependencies);
    await action(createContext(dependencies));
  } finally {
    await pool.end();
  }
}
