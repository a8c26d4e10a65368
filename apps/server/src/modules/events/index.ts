export { listUpcomingEvents } from './listService';
export { eventRoutes } from './routes';
export { createEvent, getEvent } from './service';
