export { updateUserRole } from './accountQueries';
export { suspendAccount } from './accountService';
export { createReport } from './createReport';
export { logAction } from './logAction';
export { dismissReport, hideReportedContent } from './queueService';
export { reportRoutes } from './reportRoutes';
export { moderationRoutes } from './routes';
export { addWatchedTerm } from './termService';
