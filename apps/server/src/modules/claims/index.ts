export { transferBusiness } from './ownership';
export { claimRoutes } from './routes';
export { createClaim } from './service';
