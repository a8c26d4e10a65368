export { DeviceServicesContext, useDeviceServices } from './DeviceServicesContext';
export type * from './mapTypes';
export type * from './types';
export { useExternalApps } from './useExternalApps';
