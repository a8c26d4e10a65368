export * from './period';
export * from './schemas';
