export { importAddresses } from './importAddresses';
export { ImportReport } from './ImportReport';
