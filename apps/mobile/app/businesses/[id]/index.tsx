export { BusinessScreen as default } from '@/features/businessDetail';
