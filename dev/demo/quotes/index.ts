export { findDemoQuoteRequest } from './findDemoQuoteRequest';
export { seedQuotes } from './seedQuotes';
