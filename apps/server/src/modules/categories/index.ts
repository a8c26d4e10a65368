export { listCategories } from './queries';
export { categoryRoutes } from './routes';
export { getLeafCategory, getLeafCategoryIds } from './service';
