import {
  FUEL_LABELS,
  hasDealType,
  JOB_TYPE_LABELS,
  PRODUCT_TYPE_LABELS,
  PROPERTY_TYPE_LABELS,
  TRANSMISSION_LABELS,
  WORKPLACE_LABELS,
  type ListingFields,
  type ListingKind,
} from '@townlane/contract';

import type { SearchDocument } from '../textSearch';

const KIND_KEYWORDS: Record<ListingKind, string> = {
  realestate: 'real estate property',
  car: 'car vehicle',
  product: 'product',
  service: 'service',
  job: 'job hiring',
};

type SearchedFields = Pick<
  ListingFields,
  'kind' | 'dealType' | 'title' | 'description' | 'district' | 'attrs'
>;

export function buildListingDocument(listing: SearchedFields): SearchDocument {
  const { kind, attrs } = listing;
  const keywords = [
    KIND_KEYWORDS[kind],
    hasDealType(kind) ? `for ${listing.dealType}` : null,
    attrs.propertyType && PROPERTY_TYPE_LABELS[attrs.propertyType],
    attrs.make,
    attrs.model,
    attrs.fuel && FUEL_LABELS[attrs.fuel],
    attrs.transmission && TRANSMISSION_LABELS[attrs.transmission],
    attrs.productType && PRODUCT_TYPE_LABELS[attrs.productType],
    attrs.jobType && JOB_TYPE_LABELS[attrs.jobType],
    attrs.workplace && WORKPLACE_LABELS[attrs.workplace],
  ];
  return {
    title: listing.title,
    keywords: keywords.filter((keyword) => typeof keyword === 'string'),
    body: [listing.description, listing.district, attrs.year].join(' '),
  };
}
