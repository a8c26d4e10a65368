export { FavouriteButton } from './components/FavouriteButton';
export { useFavourites } from './hooks';
