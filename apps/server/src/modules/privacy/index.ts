export { requestDeletion } from './deletionService';
export { purgeAccountsJob } from './jobs';
export { deletionPageRoutes } from './pageRoutes';
export { purgeAccount } from './purgeService';
export { findUserIdByEmail } from './queries';
export { privacyRoutes } from './routes';
