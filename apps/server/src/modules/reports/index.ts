export { findReportableContent, REPORT_COLUMNS_SQL, type ReportableContent } from './queries';
export { foldPhrase, screenContent, screenMessage } from './screening';
export { storeReport } from './storeReport';
