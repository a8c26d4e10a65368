export { SellerListingsScreen as default } from '@/features/listings';
