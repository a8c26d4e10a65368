export * from './errors';
export * from './savedSearches';
export * from './schemas';
export * from './settings';
