import type { BlockedUser, Page, PageQuery } from '@townlane/contract';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { listBlockedUsers, upsertBlock } from './queries';

export async function blockUser(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw createFieldError('userId', 'You can’t block yourself.');

  const isStored = await upsertBlock(context.db, { blockerId, blockedId, createdAt: context.now });
  if (!isStored) throw new ApiError('not_found');
}

export async function getBlockedUserPage(
  context: Context,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const users = await listBlockedUsers(context.db, blockerId, after, limit + 1);
  return createPage(users, limit, (user) => [user.blockedAt, user.id]);
}
