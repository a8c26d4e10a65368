export { FavouritesScreen as default } from '@/features/profile';
