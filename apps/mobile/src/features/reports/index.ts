export { ReportProvider } from './components/ReportProvider';
export { useReportActionFactory } from './hooks';
export { TARGET_LABELS } from './targetLabels';
