export { storeListingPhoto } from './listingPhotos';
export { findDemoListing, seedListings } from './seedListings';
