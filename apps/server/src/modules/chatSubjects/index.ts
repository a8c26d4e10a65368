export { announceListingChange, announceQuoteChange } from './service';
