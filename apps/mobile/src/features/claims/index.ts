export { ClaimPrompt } from './components/ClaimPrompt';
export { ClaimSuggestions } from './components/ClaimSuggestions';
export { useUnclaimedMatches } from './hooks';
export { ClaimScreen } from './screens/ClaimScreen';
