export { reviewRoutes } from './routes';
export { createReview } from './service';
export { recomputeRatings } from './writeQueries';
