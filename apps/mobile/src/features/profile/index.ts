export { EditProfileScreen } from './screens/EditProfileScreen';
export { FavouritesScreen } from './screens/FavouritesScreen';
export { ProfileScreen } from './screens/ProfileScreen';
