export { SaveSearchButton } from './components/SaveSearchButton';
export {
  useDeleteSavedSearch,
  useMarkSearchSeen,
  useSavedSearch,
  useSavedSearches,
  useToggleSearchAlerts,
} from './hooks';
