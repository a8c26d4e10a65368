export { notificationJobHandlers, notificationPeriodicJobs, pushUnreadMessagesJob } from './jobs';
export { notificationPageRoutes } from './pageRoutes';
export { insertNotifications, type Recipient } from './queries';
export { notificationRoutes } from './routes';
export { createUnsubscribeToken } from './unsubscribeTokens';
