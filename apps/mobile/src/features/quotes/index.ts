export { QuotePrompt } from './components/QuotePrompt';
