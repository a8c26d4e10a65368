export { formatPageDate, sendPage } from './pages';
export { webRoutes } from './routes';
