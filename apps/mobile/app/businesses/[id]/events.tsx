export { OwnerEventsScreen as default } from '@/features/events';
