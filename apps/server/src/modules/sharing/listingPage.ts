import {
  formatLocalizedListingPrice,
  getCurrencyExponent,
  hasDealType,
  type Listing,
  type ListingKind,
} from '@townlane/contract';

import { PAGE_LOCALE, type SharePage } from './sharePage';

const KINDS: Record<ListingKind, { label: string; schemaType: string }> = {
  realestate: { label: 'Property', schemaType: 'RealEstateListing' },
  car: { label: 'Car', schemaType: 'Car' },
  product: { label: 'Item', schemaType: 'Product' },
  service: { label: 'Service', schemaType: 'Service' },
  job: { label: 'Job', schemaType: 'JobPosting' },
};

function createJobProperties(listing: Listing, sellerName: string): object {
  return {
    title: listing.title,
    datePosted: listing.publishedAt,
    validThrough: listing.expiresAt,
    hiringOrganization: { '@type': 'Organization', name: sellerName },
    jobLocation: {
      '@type': 'Place',
      address: { '@type': 'PostalAddress', addressLocality: listing.cityName },
    },
  };
}

function createOffer({ kind, price, pricePeriod, currency, expiresAt }: Listing): object | null {
  // For a service, 0 means that the price is on request.
  if (price === null || (price === 0 && !hasDealType(kind))) return null;

  const amount = { price: price / 10 ** getCurrencyExponent(currency), priceCurrency: currency };
  return {
    '@type': 'Offer',
    ...amount,
    priceSpecification: pricePeriod && {
      '@type': 'UnitPriceSpecification',
      ...amount,
      unitText: pricePeriod,
    },
    validThrough: expiresAt,
  };
}

export function createListingPage(listing: Listing): SharePage {
  const { kind, cityName } = listing;
  const { label, schemaType } = KINDS[kind];
  const sellerName = listing.business?.name ?? listing.seller.displayName;
  return {
    title: listing.title,
    overline: `${hasDealType(kind) ? `${label} for ${listing.dealType}` : label} · ${cityName}`,
    highlight: formatLocalizedListingPrice(listing, PAGE_LOCALE),
    description: listing.description,
    imageUrl: listing.photoUrls[0] ?? null,
    facts: [
      { label: 'Location', text: listing.district ? `${listing.district}, ${cityName}` : cityName },
      { label: 'Posted by', text: sellerName },
    ],
    structuredData: {
      '@type': schemaType,
      ...(kind === 'job'
        ? createJobProperties(listing, sellerName)
        : { offers: createOffer(listing) }),
    },
  };
}
