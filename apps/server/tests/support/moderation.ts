/** All items of a paged list. */
export async function listAllItems(client, path: string, limit = 100) {
  const items = [];
  let cursor;
  do {
    const { body } = await client.get(path, { limit, cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export async function listQueueEntries(moderator, targetId: string) {
  const entries = await listAllItems(moderator, '/reports');
  return entries.filter((entry) => entry.targetId === targetId);
}

/** Newest first. */
export async function listTargetActions(moderator, targetId: string) {
  const actions = await listAllItems(moderator, '/moderation/actions');
  return actions.filter((action) => action.targetId === targetId);
}

export async function restoreTarget(moderator, targetId: string) {
  const actions = await listTargetActions(moderator, targetId);
  const action = actions.find(({ isRestorable }) => isRestorable);
  await moderator.post(`/moderation/actions/${action.id}/restore`).expect(204);
}
