import type { ContentSnapshot } from '@townlane/contract';

import type { Context } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import { insertAttachments, isSameImage } from '../uploads';
import { foldPhrase } from './foldPhrase';
import { copyHide, listEarlierHides, updateHiddenReason, type Hide } from './hideQueries';
import type { ReportableContent } from './queries';

/** Text without letters or digits stays as it is, because all such text folds to "". */
function foldSnapshotText({ title, text }: ContentSnapshot): string {
  const fullText = [title, text].join(' ');
  return foldPhrase(fullText) || fullText;
}

/** A story is identified by its image, and any other record by its title and text. */
async function isRepost(
  { config }: Context,
  { targetType, snapshot }: ReportableContent,
  hide: Hide,
): Promise<boolean> {
  if (targetType !== 'story') return foldSnapshotText(snapshot) === foldSnapshotText(hide.snapshot);

  const [url] = snapshot.imageUrls;
  const [hiddenUrl] = hide.imageUrls;
  return url !== undefined && hiddenUrl !== undefined && isSameImage(config, url, hiddenUrl);
}

/** Hides `content` if it reposts a hidden record of its author. Returns whether it did. */
export async function inheritHide(context: Context, content: ReportableContent): Promise<boolean> {
  const { db, now } = context;
  const { targetType, targetId, snapshot } = content;
  // A reposted review or reply reuses its hidden row.
  if (targetType === 'review' || targetType === 'review_reply') return false;
  // A message or an account cannot be deleted and reposted.
  if (targetType === 'message' || targetType === 'user') return false;

  for (const hide of await listEarlierHides(db, targetType, content)) {
    if (!(await isRepost(context, content, hide))) continue;

    await updateHiddenReason(db, targetType, targetId, hide.reason);
    const actionId = await copyHide(db, hide.id, content, now);
    await insertAttachments(db, { type: 'report', id: actionId }, snapshot.imageUrls);
    await enqueueJob(db, 'notify_content_hidden', { actionId });
    return true;
  }
  return false;
}
