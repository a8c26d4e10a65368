import type { Review } from '@townlane/contract';

import { recomputeRatings } from '../../src/modules/reviews';
import type { ServerUnderTest } from './setUpTestServer';

export async function hideReview(server: ServerUnderTest, review: Review) {
  const { pool } = server.dependencies;
  await pool.query("UPDATE reviews SET hidden_reason = 'Abusive' WHERE id = $1", [review.id]);
  await recomputeRatings(pool, [review.businessId]);
}
