export * from './openStatus';
export * from './schemas';
export * from './weekRanges';
