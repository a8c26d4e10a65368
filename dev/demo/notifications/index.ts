export { seedNotifications } from './seedNotifications';
