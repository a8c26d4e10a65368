export { lockAccountStatus, type AccountStatus } from './queries';
export { saveAccountStatus } from './service';
