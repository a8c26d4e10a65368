export { reviewRoutes } from './routes';
export { recomputeRatings } from './writeQueries';
