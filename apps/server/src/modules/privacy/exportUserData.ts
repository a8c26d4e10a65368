import type { DataExport } from '@townlane/contract';

import type { Context } from '../../context';
import { queryRows } from '../../db/query';
import { consumeDailyCap } from '../../rateLimits';
import { getUser } from '../account';
import { EXPORT_QUERIES } from './exportQueries';

function convertKeysToCamelCase(row: Record<string, unknown>): Record<string, unknown> {
  const entries = Object.entries(row).map(([key, value]) => [
    key.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return Object.fromEntries(entries) as Record<string, unknown>;
}

export async function exportUserData(context: Context, userId: string): Promise<DataExport> {
  await consumeDailyCap(context, userId, 'exports');

  const records: DataExport['records'] = {};
  for (const [name, sql] of Object.entries(EXPORT_QUERIES)) {
    const rows = await queryRows(context.db, sql, [userId]);
    records[name] = rows.map(convertKeysToCamelCase);
  }
  const user = await getUser(context.db, userId);
  return { exportedAt: context.now.toISOString(), user, records };
}
