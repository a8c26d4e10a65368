export { isBlockedPair } from './queries';
export { blockRoutes } from './routes';
