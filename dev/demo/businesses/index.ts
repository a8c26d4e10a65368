export { findDemoBusiness, type DemoBusiness } from './findDemoBusiness';
export { seedBusinesses } from './seedBusinesses';
