export { cleanupPeriodicJobs } from './jobs';
export { UNUSED_UPLOAD_RETENTION_DAYS } from './service';
