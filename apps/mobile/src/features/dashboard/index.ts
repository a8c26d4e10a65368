export { useRecordBusinessView } from './hooks';
export { DashboardScreen } from './screens/DashboardScreen';
