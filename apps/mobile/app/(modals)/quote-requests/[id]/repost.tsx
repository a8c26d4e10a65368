export { RepostRequestScreen as default } from '@/features/quotes';
