export { ExportDataRow } from './components/ExportDataRow';
export { useCancelDeletion } from './hooks';
export { DeleteDataScreen } from './screens/DeleteDataScreen';
