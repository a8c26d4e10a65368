export { QuotePrompt } from './components/QuotePrompt';
export { InboxRequestScreen } from './screens/InboxRequestScreen';
export { InboxScreen } from './screens/InboxScreen';
export { NewRequestScreen } from './screens/NewRequestScreen';
export { OfferFormScreen } from './screens/OfferFormScreen';
export { QuoteRequestScreen } from './screens/QuoteRequestScreen';
export { QuotesScreen } from './screens/QuotesScreen';
export { RepostRequestScreen } from './screens/RepostRequestScreen';
