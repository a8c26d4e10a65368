import type { City } from '@townlane/contract';

import { runInTransaction, type Context } from '../../context';
import type { Database } from '../../db/query';
import { createBusinessDocument } from '../businesses';
import { listCategories } from '../categories';
import { buildSearchVector, recordSearchWords } from '../textSearch';
import {
  analyzeBusinessTables,
  listPlannedBusinesses,
  listPlannedRows,
  saveImportEntries,
  upsertPlannedBusinesses,
  type ImportOutcome,
  type PlannedRow,
} from './businessPlanQueries';
import { createImportPlan, lockCityImport } from './businessStagingQueries';
import { formatCount, type ImportReport } from './ImportReport';
import { stageBusinessFile } from './stageBusinessFile';

const BATCH_ROW_COUNT = 250;
const PROGRESS_ROW_COUNT = 5_000;

const OUTCOME_LABELS: Record<Exclude<ImportOutcome, 'duplicate'>, string> = {
  new: 'New businesses',
  updated: 'Updated',
  unchanged: 'Unchanged',
  owned: 'Left to their owners',
  removed: 'Left deleted or hidden',
};

export interface BusinessImportOptions {
  /** The data's credit. Without it, a business that was imported before keeps its credit. */
  attribution?: string;
  /** Reports the outcome and stores nothing. */
  dryRun?: boolean;
}

async function* readPlanBatches(db: Database): AsyncGenerator<PlannedRow[]> {
  let afterLineNumber = 0;
  for (;;) {
    const rows = await listPlannedRows(db, afterLineNumber, BATCH_ROW_COUNT);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    afterLineNumber = lastRow.lineNumber;
  }
}

async function reportPlan(db: Database, report: ImportReport): Promise<void> {
  for await (const rows of readPlanBatches(db)) {
    for (const { lineNumber, outcome, originalLineNumber } of rows) {
      if (outcome === 'duplicate') {
        const value = `line ${originalLineNumber}`;
        report.skipRow(lineNumber, { reason: 'duplicate of an earlier row', value });
      } else {
        report.addCount(OUTCOME_LABELS[outcome], 1);
      }
    }
  }
}

async function saveBusinesses(
  { db, now }: Context,
  cityId: number,
  lineNumbers: number[],
): Promise<void> {
  const categories = new Map((await listCategories(db)).map((category) => [category.id, category]));
  const businesses = await listPlannedBusinesses(db, cityId, lineNumbers);
  const rows = businesses.map((business) => {
    const category = categories.get(business.categoryId);
    if (!category) throw new Error(`No category has the id ${business.categoryId}.`);
    return { ...business, document: createBusinessDocument(business, category) };
  });
  const derivedColumns = rows.map(({ lineNumber, district, document }) => ({
    line_number: lineNumber,
    district,
    search_vector: buildSearchVector(document),
  }));

  await upsertPlannedBusinesses(db, cityId, derivedColumns, now);
  await recordSearchWords(db, { table: 'businesses', cityId }, rows);
}

async function applyPlan(context: Context, cityId: number, report: ImportReport): Promise<void> {
  let rowCount = 0;
  for await (const rows of readPlanBatches(context.db)) {
    const lineNumbers = rows
      .filter(({ outcome }) => outcome === 'new' || outcome === 'updated')
      .map((row) => row.lineNumber);
    if (lineNumbers.length > 0) await saveBusinesses(context, cityId, lineNumbers);

    rowCount += rows.length;
    if (rowCount % PROGRESS_ROW_COUNT === 0) {
      report.reportProgress(`Saved ${formatCount(rowCount)} rows`);
    }
  }
  await saveImportEntries(context.db, cityId);
  await analyzeBusinessTables(context.db);
}

/** Adds the businesses of a CSV file to `city` in one transaction, so an error imports nothing. */
export function importBusinesses(
  context: Context,
  city: City,
  filePath: string,
  report: ImportReport,
  { attribution, dryRun = false }: BusinessImportOptions = {},
): Promise<void> {
  for (const label of Object.values(OUTCOME_LABELS)) report.addCount(label, 0);

  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockCityImport(db, city.id);
    await stageBusinessFile(db, city, filePath, report);

    report.reportProgress('Matching rows with stored businesses');
    await createImportPlan(db, city.id, attribution ?? null);
    await reportPlan(db, report);
    if (!dryRun) await applyPlan(transaction, city.id, report);
  });
}
