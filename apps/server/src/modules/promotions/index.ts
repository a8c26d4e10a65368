export { assertValidPeriod } from './assertValidPeriod';
export { getListScope } from './getListScope';
export { buildKeysetSql, timeKeysetSchema, type TimeKeyset } from './keyset';
export { buildPublisherSql } from './publisherSql';
