export { buildListingConditions } from './conditions';
export { listListingsByIds, listNewestListings } from './lists';
export { buildListingStatusSql } from './queries';
export { listingRoutes } from './routes';
export { buildListingDocument } from './searchDocument';
export { closeListing, createListing, getListing } from './service';
