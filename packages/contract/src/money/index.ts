export * from './currencies';
export * from './formatLocalizedPrice';
export * from './priceText';
export * from './schemas';
