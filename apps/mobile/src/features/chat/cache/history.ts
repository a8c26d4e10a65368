// A history holds fetched pages, newest first. Messages from the socket are "live": they are added
// to the first page, and are the ones numbered above that page's `lastSequenceNumber`.
import type { InfiniteData } from '@tanstack/react-query';
import type { Message, MessagePage } from '@townlane/contract';

export type History = InfiniteData<MessagePage>;

/** Bounds a history that no screen refetches. Dropping the oldest leaves a detectable gap. */
const MAX_LIVE_MESSAGE_COUNT = 200;

const EMPTY_PAGE: MessagePage = { items: [], nextCursor: null, lastSequenceNumber: 0 };
const EMPTY_HISTORY: History = { pages: [EMPTY_PAGE], pageParams: [null] };

/** Ignores the `messages` that the fetched pages cover, since those pages omit hidden ones. */
export function addLiveMessages(history: History | undefined, messages: Message[]): History {
  const { pages, pageParams } = history ?? EMPTY_HISTORY;
  const [firstPage = EMPTY_PAGE, ...olderPages] = pages;
  const isLive = (message: Message): boolean =>
    message.sequenceNumber > firstPage.lastSequenceNumber;

  const candidates = [...firstPage.items, ...messages].filter(isLive);
  const liveMessages = [...new Map(candidates.map((message) => [message.id, message])).values()]
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
    .slice(0, MAX_LIVE_MESSAGE_COUNT);
  const items = [...liveMessages, ...firstPage.items.filter((message) => !isLive(message))];
  return { pages: [{ ...firstPage, items }, ...olderPages], pageParams };
}

export function getLatestSequenceNumber(history: History | undefined): number {
  const { items, lastSequenceNumber } = history?.pages[0] ?? EMPTY_PAGE;
  return Math.max(items[0]?.sequenceNumber ?? 0, lastSequenceNumber);
}

/** True when a message newer than the fetched pages was missed. Older gaps are legitimate. */
export function hasMissedMessages(history: History | undefined): boolean {
  const { items, lastSequenceNumber } = history?.pages[0] ?? EMPTY_PAGE;
  const liveCount = items.filter((message) => message.sequenceNumber > lastSequenceNumber).length;
  return lastSequenceNumber + liveCount < getLatestSequenceNumber(history);
}
