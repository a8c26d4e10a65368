export { categoryRoutes } from './routes';
export { getLeafCategory, getLeafCategoryIds, listCategories } from './service';
