import type { Database } from '../../db/query';
import {
  buildActiveListingSql,
  buildActiveStorySql,
  buildRunningCampaignSql,
  buildVisibleMessageSql,
} from '../../db/visibilitySql';
import type { SessionUser } from '../../http/route';
import { buildPhotoAccessSql } from '../quotes';

const OWNS_BUSINESS_SQL = '(SELECT owner_id = $2 FROM businesses WHERE id = business_id)';

// $1 is the upload's URL, $2 the viewer's id, $3 whether they are a moderator, $4 the current time.
const READABLE_UPLOAD_SQL = `
  SELECT FROM uploads
  WHERE url = $1 AND (uploader_id = $2 OR EXISTS (
    SELECT FROM upload_attachments
    WHERE url = $1 AND CASE target_type
      WHEN 'user' THEN (SELECT is_active FROM users WHERE id = target_id)
      WHEN 'business' THEN (SELECT is_visible OR owner_id = $2 FROM businesses WHERE id = target_id)
      WHEN 'listing' THEN (
        SELECT ${buildActiveListingSql('listings', '$4')} FROM listings WHERE id = target_id
      )
      WHEN 'campaign' THEN (
        SELECT (${buildRunningCampaignSql('campaigns', '$4')}) OR ${OWNS_BUSINESS_SQL}
        FROM campaigns WHERE id = target_id
      )
      WHEN 'story' THEN (
        SELECT (${buildActiveStorySql('stories', '$4')}) OR ${OWNS_BUSINESS_SQL}
        FROM stories WHERE id = target_id
      )
      WHEN 'event' THEN (SELECT is_visible OR ${OWNS_BUSINESS_SQL} FROM events WHERE id = target_id)
      WHEN 'quote_request' THEN (
        SELECT ${buildPhotoAccessSql('$2', '$4')}
        FROM quote_requests request
        WHERE request.id = target_id
      )
      WHEN 'message' THEN (
        SELECT ${buildVisibleMessageSql('message')}
        FROM messages message
        JOIN conversation_members member
          ON member.conversation_id = message.conversation_id AND member.user_id = $2
        WHERE message.id = target_id
      )
      WHEN 'report' THEN $3
      WHEN 'claim' THEN $3
    END
  ))`;

/** An upload is readable by its uploader and by whoever may see a record that shows it. */
export async function canReadUpload(
  db: Database,
  url: string,
  viewer: SessionUser | null,
  now: Date,
): Promise<boolean> {
  const activeViewer = viewer?.isActive ? viewer : null;
  // Named, because planning this statement costs more than running it.
  const result = await db.query({
    name: 'can_read_upload',
    text: READABLE_UPLOAD_SQL,
    values: [url, activeViewer?.id, activeViewer?.role === 'moderator', now],
  });
  return result.rowCount === 1;
}
