export { InboxRequestScreen as default } from '@/features/quotes';
