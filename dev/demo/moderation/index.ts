export { seedModeration } from './seedModeration';
