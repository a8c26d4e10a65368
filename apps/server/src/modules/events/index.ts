export { listUpcomingEvents } from './listService';
export { eventRoutes } from './routes';
export { createEvent } from './service';
