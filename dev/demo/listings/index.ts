export { findDemoListing, seedListings } from './seedListings';
