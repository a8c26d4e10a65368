export { findDemoBusiness } from './findDemoBusiness';
export { seedBusinesses } from './seedBusinesses';
