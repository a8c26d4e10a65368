export * from './accounts';
export * from './actions';
export * from './errors';
export * from './reports';
export * from './terms';
