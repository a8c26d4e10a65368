export { CategoryField } from './components/CategoryField';
export { CategorySheet } from './components/CategorySheet';
export { CategoryTile, SkeletonCategoryGrid } from './components/CategoryTile';
export { useCategories, useCategory } from './hooks';
export { CategoriesScreen } from './screens/CategoriesScreen';
