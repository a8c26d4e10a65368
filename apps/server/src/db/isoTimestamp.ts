/** Formats a timestamp inside a JSON value as the pool formats a timestamp column. */
export function buildIsoTimestampSql(timestampSql: string): string {
  return `to_char(${timestampSql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
