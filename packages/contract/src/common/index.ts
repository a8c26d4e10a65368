export * from './coordinates';
export * from './errors';
export * from './foldText';
export * from './localTime';
export * from './pagination';
export * from './schemas';
export * from './text';
export * from './timeZones';
