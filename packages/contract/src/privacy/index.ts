export * from './deletion';
export * from './legal';
