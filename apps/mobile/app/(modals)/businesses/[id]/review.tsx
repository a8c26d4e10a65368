export { ReviewFormScreen as default } from '@/features/reviews';
