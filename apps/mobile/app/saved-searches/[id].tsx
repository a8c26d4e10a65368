export { SavedSearchScreen as default } from '@/features/listings';
