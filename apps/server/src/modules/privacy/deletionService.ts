import { getPurgeTime, type DeletionRequest, type User } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { getUser } from '../account';
import { lockAccountStatus, saveAccountStatus, type AccountStatus } from '../accountStatus';

async function lockOwnAccount({ db }: Context, userId: string): Promise<AccountStatus> {
  const status = await lockAccountStatus(db, userId);
  // A purge has committed since the request was authenticated.
  if (!status) throw new ApiError('unauthenticated');
  return status;
}

/** Ends the sessions and hides the content at once. A repeat does not postpone the purge. */
export async function requestDeletion(context: Context, userId: string): Promise<DeletionRequest> {
  const status = await lockOwnAccount(context, userId);
  const deletionRequestedAt = status.deletionRequestedAt ?? context.now.toISOString();
  await saveAccountStatus(context, { ...status, deletionRequestedAt });
  return { deletionRequestedAt, purgeAt: getPurgeTime(deletionRequestedAt).toISOString() };
}

export async function cancelDeletion(context: Context, userId: string): Promise<User> {
  const status = await lockOwnAccount(context, userId);
  if (status.deletionRequestedAt) {
    await saveAccountStatus(context, { ...status, deletionRequestedAt: null });
  }
  return getUser(context.db, userId);
}
