export { importAddresses } from './importAddresses';
export { importBusinesses, type BusinessImportOptions } from './importBusinesses';
export { ImportReport } from './ImportReport';
