export { useUpdateAccount } from './hooks';
export { useAccountSync } from './useAccountSync';
