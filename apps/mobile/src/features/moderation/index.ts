export { ModerationRow } from './components/ModerationRow';
export { ModerationScreen } from './screens/ModerationScreen';
export { ReportDetailScreen } from './screens/ReportDetailScreen';
