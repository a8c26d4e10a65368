export { businessSearchRoutes } from './routes';
export { listTopRatedBusinesses } from './service';
