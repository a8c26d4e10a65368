import type { Business, Category } from '@townlane/contract';

import type { SearchDocument } from '../textSearch';

type SearchableFields = Pick<
  Business,
  'name' | 'description' | 'address' | 'district' | 'travelsToCustomers'
>;

export function createBusinessDocument(
  business: SearchableFields,
  category: Category,
): SearchDocument {
  // Searching for a street would otherwise reveal who works from home on it.
  const publicAddress = business.travelsToCustomers ? '' : business.address;
  return {
    title: business.name,
    keywords: [category.name, ...category.synonyms],
    body: [business.description, publicAddress, business.district].join(' '),
  };
}
