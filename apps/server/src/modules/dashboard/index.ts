export { dashboardPeriodicJobs } from './jobs';
export { dashboardRoutes } from './routes';
