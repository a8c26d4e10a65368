/**
 * The table `requested (id, index)` of a uuid[] parameter. The subquery hides the array's length;
 * for a short one, PostgreSQL would plan a named statement again on each call.
 */
export function buildRequestedIdsSql(idsSql: string): string {
  return `unnest((SELECT ${idsSql}::uuid[])) WITH ORDINALITY requested (id, index)`;
}
