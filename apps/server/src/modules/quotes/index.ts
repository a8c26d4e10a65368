export { listHiredBusinessIds, recomputeHireCounts } from './hireQueries';
export { getInboxSummary } from './inboxService';
export { countOpenRequests } from './marketService';
export { withdrawSentOffers } from './offerQueries';
export { acceptOffer, sendOffer } from './offerService';
export {
  cancelQuoteRequest,
  closeUserQuotes,
  createQuoteRequest,
  getQuoteRequest,
} from './requestService';
export { quoteRoutes } from './routes';
export {
  buildOfferStatusSql,
  buildOpenRequestSql,
  buildPhotoAccessSql,
  buildRequestStatusSql,
  buildVisibleOfferSql,
  OFFER_NOTE_SQL,
} from './sql';
