export { SavedSearchesScreen as default } from '@/features/listings';
