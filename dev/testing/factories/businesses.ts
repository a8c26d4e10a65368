import type { Business, CreateBusinessInput } from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';
import { PLUMBING_CATEGORY_ID } from '../categoryIds';
import { CHICAGO_ID } from '../cityIds';

/** A Chicago plumber. It has no pin, so with another `cityId` it lands on that city's centre. */
export function buildBusinessInput(
  overrides: Partial<CreateBusinessInput> = {},
): CreateBusinessInput {
  return {
    name: 'Northside Pipe Works',
    categoryId: PLUMBING_CATEGORY_ID,
    description: 'Family-run since 1998.',
    phone: '+13125550142',
    address: '1840 N Halsted St',
    cityId: CHICAGO_ID,
    ...overrides,
  };
}

export function createTestBusiness(
  owner: ApiClient,
  overrides: Partial<CreateBusinessInput> = {},
): Promise<Business> {
  return readSuccessBody(owner.post('/businesses', buildBusinessInput(overrides)));
}
