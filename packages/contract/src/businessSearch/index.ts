export * from './mergeBounds';
export * from './schemas';
