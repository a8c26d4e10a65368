export { NewBusinessScreen as default } from '@/features/businessEditor';
