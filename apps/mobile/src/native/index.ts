export { createNativeServices } from './createNativeServices';
