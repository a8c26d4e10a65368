import type { Context } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import { insertAttachments, listStoredUrls } from '../uploads';
import { insertAction, type ActionValues } from './actionQueries';

/** The entry has its own copy of the snapshot, because a report goes with a purged reporter. */
export async function logAction({ db, now }: Context, action: ActionValues): Promise<void> {
  const id = await insertAction(db, action, now);
  const imageUrls = await listStoredUrls(db, action.content?.snapshot.imageUrls ?? []);
  await insertAttachments(db, { type: 'report', id }, imageUrls);
  if (action.type === 'hide') await enqueueJob(db, 'notify_content_hidden', { actionId: id });
}
