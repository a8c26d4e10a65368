export { InboxScreen as default } from '@/features/quotes';
