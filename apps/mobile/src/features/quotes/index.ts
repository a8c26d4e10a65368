export { QuotePrompt } from './components/QuotePrompt';
export { useInboxSummary } from './hooks';
