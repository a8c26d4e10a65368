export { findReviewByAuthor } from './queries';
export { reviewRoutes } from './routes';
export { createReview } from './service';
export { markReviewDeleted, recomputeRatings } from './writeQueries';
