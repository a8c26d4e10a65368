export { OfferFormScreen as default } from '@/features/quotes';
