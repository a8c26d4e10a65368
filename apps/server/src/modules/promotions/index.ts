export { assertValidPeriod } from './assertValidPeriod';
export { getListScope } from './getListScope';
export { buildKeysetSql } from './keyset';
export { buildPublisherSql } from './publisherSql';
