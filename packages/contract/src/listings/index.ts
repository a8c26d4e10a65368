export * from './attributes';
export * from './errors';
export * from './fields';
export * from './filters';
export * from './kinds';
export * from './priceLabels';
export * from './schemas';
