export { seedClaims } from './seedClaims';
