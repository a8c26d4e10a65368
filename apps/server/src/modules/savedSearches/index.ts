export { insertAlerts } from './alertQueries';
export { checkSavedSearchesJob } from './jobs';
export { listMatches } from './matchQueries';
export { savedSearchRoutes } from './routes';
export { saveSearch } from './service';
