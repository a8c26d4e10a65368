export { ReplyFormScreen as default } from '@/features/reviews';
