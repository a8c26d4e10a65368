export { foldPhrase } from './foldPhrase';
export { updateHiddenReason, type HideableType } from './hideQueries';
export { findReportableContent, REPORT_COLUMNS_SQL, type ReportableContent } from './queries';
export { screenContent, screenMessage } from './screening';
export { storeReport } from './storeReport';
