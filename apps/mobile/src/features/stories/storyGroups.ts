import type { Story, StoryGroup } from '@townlane/contract';

type SeenStoryExpiries = Record<string, string>;

export function dropExpiredStories(group: StoryGroup, now: Date): StoryGroup {
  return { ...group, stories: group.stories.filter((story) => new Date(story.expiresAt) > now) };
}

export function findUnseenStory(group: StoryGroup, seen: SeenStoryExpiries): Story | undefined {
  return group.stories.find((story) => !(story.id in seen));
}

/** The groups that still have a story, those with an unseen one first. */
export function orderStoryGroups(
  groups: StoryGroup[],
  seen: SeenStoryExpiries,
  now: Date,
): StoryGroup[] {
  const activeGroups = groups
    .map((group) => dropExpiredStories(group, now))
    .filter((group) => group.stories.length > 0);
  return [
    ...activeGroups.filter((group) => findUnseenStory(group, seen)),
    ...activeGroups.filter((group) => !findUnseenStory(group, seen)),
  ];
}

/** Also drops the entries of expired stories, which bounds the stored record. */
export function addSeenStory(seen: SeenStoryExpiries, story: Story, now: Date): SeenStoryExpiries {
  const unexpiredEntries = Object.entries(seen).filter(
    ([, expiresAt]) => new Date(expiresAt) > now,
  );
  return { ...Object.fromEntries(unexpiredEntries), [story.id]: story.expiresAt };
}
