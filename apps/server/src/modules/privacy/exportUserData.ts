import type { DataExport } from '@townlane/contract';

import type { Context } from '../../context';
import { consumeDailyCap } from '../../rateLimits';
import { getUser } from '../account';
import { EXPORT_QUERIES } from './exportQueries';

function convertToCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

export async function exportUserData(context: Context, userId: string): Promise<DataExport> {
  await consumeDailyCap(context, userId, 'exports');

  const records: DataExport['records'] = {};
  for (const [name, sql] of Object.entries(EXPORT_QUERIES)) {
    const { fields, rows } = await context.db.query({
      text: sql,
      values: [userId],
      rowMode: 'array',
    });
    const keys = fields.map((field) => convertToCamelCase(field.name));
    records[name] = rows.map((row) =>
      Object.fromEntries(keys.map((key, index) => [key, row[index]])),
    );
  }
  const user = await getUser(context.db, userId);
  return { exportedAt: context.now.toISOString(), user, records };
}
