export { isBlockedPair } from './queries';
export { blockRoutes } from './routes';
export { blockUser } from './service';
