export * from './currencies';
export * from './priceText';
export * from './schemas';
