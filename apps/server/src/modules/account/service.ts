import type { UpdateUserInput, User } from '@townlane/contract';

import type { Context } from '../../context';
import { getCity } from '../cities';
import { screenContent } from '../reports';
import { replaceAttachments } from '../uploads';
import { getUser, updateUser } from './queries';

export async function updateProfile(
  context: Context,
  userId: string,
  changes: UpdateUserInput,
): Promise<User> {
  if (changes.currentCityId) await getCity(context.db, changes.currentCityId, 'currentCityId');

  await updateUser(context.db, userId, changes);
  if (changes.avatarUrl !== undefined) {
    await replaceAttachments(
      context.db,
      userId,
      { type: 'user', id: userId },
      { avatarUrl: changes.avatarUrl },
    );
  }
  if (changes.displayName) await screenContent(context, 'user', userId);
  return getUser(context.db, userId);
}
