export { announceConversationChanges, announceListingChange, announceQuoteChange } from './service';
