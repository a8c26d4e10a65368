export { NewRequestScreen as default } from '@/features/quotes';
