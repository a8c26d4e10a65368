export { QuoteRequestScreen as default } from '@/features/quotes';
