// Progress is reported less often as the row count grows.
const PROGRESS_INTERVALS = [1_000, 10_000, 100_000];
const MAX_VALUE_LENGTH = 60;

/** Why a row is not imported. */
export interface Rejection {
  /** The same text for every row with this problem, because the summary counts by it. */
  reason: string;
  /** The offending value. */
  value?: string;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Collects the outcome of an import. */
export class ImportReport {
  private rowCount = 0;
  private readonly resultCounts = new Map<string, number>();
  private readonly skippedRows: (Rejection & { lineNumber: number })[] = [];
  private readonly onProgress: ((message: string) => void) | undefined;

  constructor(onProgress?: (message: string) => void) {
    this.onProgress = onProgress;
  }

  reportProgress(message: string): void {
    this.onProgress?.(message);
  }

  /** Call once for each data row, whether it is imported or skipped. */
  countRow(): void {
    this.rowCount += 1;
    const interval = PROGRESS_INTERVALS.findLast((rowCount) => rowCount <= this.rowCount);
    if (interval && this.rowCount % interval === 0) {
      this.reportProgress(`Read ${formatCount(this.rowCount)} rows`);
    }
  }

  skipRow(lineNumber: number, { reason, value }: Rejection): void {
    this.skippedRows.push({ lineNumber, reason, value: value?.slice(0, MAX_VALUE_LENGTH) });
  }

  /** Adds to the summary line that `label` names, such as "New or moved addresses". */
  addCount(label: string, count: number): void {
    this.resultCounts.set(label, (this.resultCounts.get(label) ?? 0) + count);
  }

  /** Yields a line for each skipped row, and then the summary. */
  *formatLines(): Generator<string> {
    const countsByReason = new Map<string, number>();
    this.skippedRows.sort((first, second) => first.lineNumber - second.lineNumber);
    for (const { lineNumber, reason, value } of this.skippedRows) {
      countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
      // JSON escapes control characters, which a terminal would interpret.
      yield `Skipped line ${lineNumber}: ${reason}${value ? ` (${JSON.stringify(value)})` : ''}\n`;
    }

    yield `Rows read: ${formatCount(this.rowCount)}\n`;
    for (const [label, count] of this.resultCounts) yield `${label}: ${formatCount(count)}\n`;
    yield `Rows skipped: ${formatCount(this.skippedRows.length)}\n`;
    for (const [reason, count] of countsByReason) yield `  ${reason}: ${formatCount(count)}\n`;
  }
}
