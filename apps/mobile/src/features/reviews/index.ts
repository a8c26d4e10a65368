export { ReviewsSection } from './components/ReviewsSection';
export { StarRow } from './components/StarRow';
export { ReplyFormScreen } from './screens/ReplyFormScreen';
export { ReviewFormScreen } from './screens/ReviewFormScreen';
export { ReviewsScreen } from './screens/ReviewsScreen';
export { useReviewAction } from './useReviewAction';
