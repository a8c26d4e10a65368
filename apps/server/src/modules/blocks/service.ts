import {
  timestampSchema,
  uuidSchema,
  type BlockedUser,
  type Page,
  type PageQuery,
} from '@townlane/contract';
import { z } from 'zod';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor } from '../../db/pagination';
import { listBlockedUsers, upsertBlock } from './queries';

const keysetSchema = z.tuple([timestampSchema, uuidSchema]);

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
  const keyset = parseCursor(cursor, keysetSchema);
  const users = await listBlockedUsers(context.db, blockerId, keyset, limit + 1);
  return createPage(users, limit, (user) => [user.blockedAt, user.id]);
}
