import type { City } from '../cities';
import type { ListingKind } from './kinds';
import type { Listing, ListingFields } from './schemas';

export function createBlankListingFields(kind: ListingKind, city: City): ListingFields {
  return {
    kind,
    dealType: 'sale',
    title: '',
    description: '',
    price: null,
    pricePeriod: null,
    currency: city.currency,
    cityId: city.id,
    district: null,
    lat: null,
    lng: null,
    businessId: null,
    attrs: {},
    photoUrls: [],
  };
}

/** What the seller entered for `listing`. A district's or city's centre is not a pin. */
export function getListingFields(listing: Listing): ListingFields {
  const hasPin = listing.locationSource === 'pin';
  return {
    kind: listing.kind,
    dealType: listing.dealType,
    title: listing.title,
    description: listing.description,
    price: listing.price,
    pricePeriod: listing.pricePeriod,
    currency: listing.currency,
    cityId: listing.cityId,
    district: listing.district,
    lat: hasPin ? listing.lat : null,
    lng: hasPin ? listing.lng : null,
    businessId: listing.businessId,
    attrs: listing.attrs,
    photoUrls: listing.photoUrls,
  };
}
