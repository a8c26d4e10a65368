export { findReviewByAuthor } from './queries';
export { reviewRoutes } from './routes';
export { markReviewDeleted, recomputeRatings } from './writeQueries';
