export { EditBusinessScreen as default } from '@/features/businessEditor';
