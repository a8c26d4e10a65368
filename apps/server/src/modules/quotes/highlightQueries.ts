import type { OfferHighlight } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';
import { buildLiveOfferSql, IS_BUSINESS_AVAILABLE_SQL } from './sql';

const MIN_TOP_RATED_REVIEW_COUNT = 3;
const MIN_TOP_RATED_RATING = 4;

/**
 * The ways in which each live offer of a request beats the others. Offers that tie for the best
 * value share its highlight, unless all of them tie.
 */
export function listOfferHighlights(
  db: Database,
  requestId: string,
  now: Date,
): Promise<{ offerId: string; highlights: OfferHighlight[] }[]> {
  return queryRows(
    db,
    `WITH live_offers AS (
       SELECT offer.id, offer.price, offer.duration_days AS days,
         CASE
           WHEN business.rating_count >= $3 AND business.rating_avg >= $4 THEN business.rating_avg
           ELSE 0
         END AS rating
       FROM offers offer
       JOIN quote_requests request ON request.id = offer.request_id
       JOIN businesses business ON business.id = offer.business_id
       WHERE offer.request_id = $1 AND ${buildLiveOfferSql('$2')} AND ${IS_BUSINESS_AVAILABLE_SQL}
     )
     SELECT id AS "offerId", array_remove(ARRAY[
       CASE WHEN price = min(price) OVER () AND price < max(price) OVER () THEN 'lowest_price' END,
       CASE WHEN rating = max(rating) OVER () AND rating > min(rating) OVER () THEN 'top_rated' END,
       CASE WHEN days = min(days) OVER () AND days < max(days) OVER () THEN 'fastest' END
     ], NULL) AS highlights
     FROM live_offers`,
    [requestId, now, MIN_TOP_RATED_REVIEW_COUNT, MIN_TOP_RATED_RATING],
  );
}
