export { AddressPinFields } from './components/AddressPinFields';
export { useGeocode } from './hooks';
