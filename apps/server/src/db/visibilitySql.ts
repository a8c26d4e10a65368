// The visibility rules that an is_visible column cannot hold, because they depend on the current
// time or on another row. Each takes the alias of the row that it tests.

export function buildActiveListingSql(alias: string, nowSql: string): string {
  return `${alias}.is_visible AND ${alias}.expires_at > ${nowSql}`;
}

export function buildActiveStorySql(alias: string, nowSql: string): string {
  return `${alias}.is_visible AND ${alias}.expires_at > ${nowSql}`;
}

export function buildRunningCampaignSql(alias: string, nowSql: string): string {
  return `${alias}.is_visible AND ${alias}.starts_at <= ${nowSql} AND ${alias}.ends_at > ${nowSql}`;
}

/** Whether the recipient sees the message. */
export function buildVisibleMessageSql(alias: string): string {
  return `${alias}.hidden_reason IS NULL
    AND (SELECT is_active FROM users WHERE id = ${alias}.sender_id)`;
}

/** A business's `medianReplySeconds`, which is null once it has expired. */
export function buildReplySecondsSql(alias: string, nowSql: string): string {
  return `CASE WHEN ${alias}.reply_time_expires_at > ${nowSql} THEN ${alias}.median_reply_seconds END`;
}
