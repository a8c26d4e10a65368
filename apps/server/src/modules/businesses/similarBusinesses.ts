import { foldText, type Business, type SimilarBusinessQuery } from '@townlane/contract';

import type { Context } from '../../context';
import { listIdsBySimilarity, listNearestNames } from './queries';
import { listBusinessesByIds } from './service';

// Wide enough to reach the rounded pin of a business that travels to customers.
const SEARCH_RADIUS_METERS = 400;
const MAX_CANDIDATE_COUNT = 500;
const MIN_NAME_SIMILARITY = 0.6;
const MAX_RESULT_COUNT = 3;

/** The businesses that a new registration may duplicate. */
export async function listSimilarBusinesses(
  context: Context,
  { cityId, name, ...point }: SimilarBusinessQuery,
): Promise<Business[]> {
  const nearestBusinesses = await listNearestNames(context.db, cityId, point, MAX_CANDIDATE_COUNT);
  const candidates = nearestBusinesses
    .filter((business) => business.distanceMeters <= SEARCH_RADIUS_METERS)
    .map((business) => ({ id: business.id, name: foldText(business.name) }));
  const ids = await listIdsBySimilarity(
    context.db,
    foldText(name),
    candidates,
    MIN_NAME_SIMILARITY,
  );
  return listBusinessesByIds(context, ids.slice(0, MAX_RESULT_COUNT), point);
}
