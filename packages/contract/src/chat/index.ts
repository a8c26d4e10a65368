export * from './blocks';
export * from './conversations';
export * from './errors';
export * from './messages';
