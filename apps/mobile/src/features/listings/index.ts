export { BusinessListingsSection } from './components/BusinessListingsSection';
export { ListingTile } from './cards/ListingCard';
export { LISTING_TILE_WIDTH } from './components/ListingsSection';
export { isListingExpired } from './expiry';
export { useMyListingCounts } from './hooks';
