import type { BusinessPromotionsQuery } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { getOwnedBusiness } from '../businesses';

/** The scope of a business's campaign or event list. Only its owner may ask for `all`. */
export async function getListScope(
  context: Context,
  viewerId: string | null,
  businessId: string,
  query: BusinessPromotionsQuery,
): Promise<'business' | 'owner'> {
  if (!query.all) return 'business';
  if (!viewerId) throw new ApiError('unauthenticated');
  await getOwnedBusiness(context, viewerId, businessId);
  return 'owner';
}
