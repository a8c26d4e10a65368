export { favouriteRoutes } from './routes';
export { addFavourite } from './service';
