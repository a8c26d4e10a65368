import {
  type DealTerms,
  findPoint,
  getListingFields,
  hasDealType,
  hasPairedCoordinates,
  type Listing,
  type ListingFields,
  normalizeDealTerms,
  roundCoordinates,
  selectKindAttrs,
  UNPAIRED_COORDINATES_ISSUE,
  type UpdateListingInput,
} from '@townlane/contract';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { getOwnedBusiness } from '../businesses';
import { assertNearCity, findDistrictByName, getCity } from '../cities';
import { buildSearchVector } from '../textSearch';
import { buildListingDocument } from './searchDocument';

type ListingLocation = Pick<Listing, 'lat' | 'lng' | 'locationSource'>;

/** A listing's fields as they are stored. */
export type ListingContent = ListingFields & ListingLocation & { searchVector: string };

export function applyListingChanges(listing: Listing, changes: UpdateListingInput): ListingFields {
  const fields = getListingFields(listing);
  const { kind = listing.kind, cityId = listing.cityId } = changes;
  if (cityId !== listing.cityId) Object.assign(fields, { district: null, lat: null, lng: null });
  // These kinds derive their period from the deal type, which may be changing.
  if (hasDealType(kind)) fields.pricePeriod = null;
  return { ...fields, ...changes };
}

function getDealTerms(fields: ListingFields): DealTerms {
  const terms = normalizeDealTerms(fields.kind, fields);
  if (fields.pricePeriod === null || fields.pricePeriod === terms.pricePeriod) return terms;

  const message = terms.pricePeriod
    ? `Give the rent per ${terms.pricePeriod}.`
    : 'A sale price has no period.';
  throw createFieldError('pricePeriod', message);
}

async function locateListing(
  context: Context,
  { cityId, district, lat, lng }: ListingFields,
  isPinPrivate: boolean,
): Promise<ListingLocation> {
  const city = await getCity(context.db, cityId);
  if (!hasPairedCoordinates({ lat, lng })) {
    throw createFieldError('lat', UNPAIRED_COORDINATES_ISSUE.error);
  }

  const pin = findPoint({ lat, lng });
  if (pin) {
    assertNearCity(city, pin);
    return { ...(isPinPrivate ? roundCoordinates(pin) : pin), locationSource: 'pin' };
  }

  const knownDistrict = district ? await findDistrictByName(context.db, cityId, district) : null;
  const centre = knownDistrict ?? city;
  return { lat: centre.lat, lng: centre.lng, locationSource: knownDistrict ? 'district' : 'city' };
}

/** Checks what `fields` refer to, and derives the stored position and search vector. */
export async function buildListingContent(
  context: Context,
  ownerId: string,
  fields: ListingFields,
): Promise<ListingContent> {
  const business = fields.businessId
    ? await getOwnedBusiness(context, ownerId, fields.businessId)
    : null;
  if (business?.status === 'hidden') throw new ApiError('listing_business_unavailable');

  const location = await locateListing(context, fields, business?.travelsToCustomers ?? true);
  const normalizedFields = {
    ...fields,
    ...getDealTerms(fields),
    district: fields.district || null,
    attrs: selectKindAttrs(fields.kind, fields.attrs),
    photoUrls: [...new Set(fields.photoUrls)],
  };
  const searchVector = buildSearchVector(buildListingDocument(normalizedFields));
  return { ...normalizedFields, ...location, searchVector };
}
