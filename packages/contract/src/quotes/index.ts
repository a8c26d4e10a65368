export * from './errors';
export * from './inboxSchemas';
export * from './limits';
export * from './offerSchemas';
export * from './requestSchemas';
export * from './transitions';
