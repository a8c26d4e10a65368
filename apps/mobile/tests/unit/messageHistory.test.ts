import { buildTimeline } from '@/features/chat/buildTimeline';
import { addLiveMessages, hasMissedMessages } from '@/features/chat/cache/history';
import { formatMessageDay } from '@/features/chat/formatConversation';

function buildMessage(sequenceNumber, overrides = {}) {
  return {
    id: `id-${sequenceNumber}`,
    clientId: `client-${sequenceNumber}`,
    senderId: 'user',
    sequenceNumber,
    createdAt: '2027-01-08T12:00:00',
    ...overrides,
  };
}

/** A fetched page up to number 5, in which 3 and 5 are hidden, followed by `liveNumbers`. */
function buildHistory(liveNumbers) {
  const items = [4, 2, 1].map((number) => buildMessage(number));
  const fetched = {
    pages: [{ items, nextCursor: null, lastSequenceNumber: 5 }],
    pageParams: [null],
  };
  return addLiveMessages(
    fetched,
    liveNumbers.map((number) => buildMessage(number)),
  );
}

function buildItems(overrides) {
  return buildTimeline({
    userId: 'user',
    storedMessages: [],
    queuedMessages: [],
    peerReadSequenceNumber: 0,
    unreadAfterSequenceNumber: null,
    ...overrides,
  });
}

describe('a cached history', () => {
  it.each([
    ['orders live messages', [7, 6], [7, 6, 4, 2, 1]],
    ['holds a repeated message once', [6, 6, 4], [6, 4, 2, 1]],
    ['does not restore a hidden message', [5], [4, 2, 1]],
  ])('%s', (_name, liveNumbers, expectedNumbers) => {
    const [{ items }] = buildHistory(liveNumbers).pages;

    expect(items.map((message) => message.sequenceNumber)).toEqual(expectedNumbers);
  });

  it.each([
    [[], false],
    [[6, 7], false],
    [[7], true],
    [[6, 8], true],
  ])('with the live messages %j reports missed messages: %s', (liveNumbers, expected) => {
    expect(hasMissedMessages(buildHistory(liveNumbers))).toBe(expected);
  });
});

describe('buildTimeline', () => {
  it('gives each message its delivery status, newest first', () => {
    const items = buildItems({
      storedMessages: [buildMessage(3), buildMessage(2), buildMessage(1, { senderId: 'peer' })],
      queuedMessages: [buildMessage(8, { failureMessage: 'Blocked' }), buildMessage(9)],
      peerReadSequenceNumber: 2,
    });

    expect(items.map((item) => item.message.status)).toEqual([
      'waiting',
      'failed',
      'sent',
      'read',
      'received',
    ]);
  });

  it('shows a message once when it is stored but still queued', () => {
    const items = buildItems({
      storedMessages: [buildMessage(1)],
      queuedMessages: [buildMessage(1)],
    });

    expect(items).toMatchObject([{ message: { status: 'sent' } }]);
  });

  it('starts a day at local midnight', () => {
    const times = ['2027-01-08T00:01:00', '2027-01-07T23:59:00', '2027-01-07T09:00:00'];

    const items = buildItems({
      storedMessages: times.map((createdAt, index) => buildMessage(3 - index, { createdAt })),
    });

    expect(items.map((item) => item.startsDay)).toEqual([true, false, true]);
  });

  it('puts no unread mark above the first message', () => {
    const storedMessages = [buildMessage(1, { senderId: 'peer' })];

    const [item] = buildItems({ storedMessages, unreadAfterSequenceNumber: 0 });

    expect(item.startsUnread).toBe(false);
  });

  it('marks the oldest unread message', () => {
    const storedMessages = [3, 2, 1].map((number) => buildMessage(number, { senderId: 'peer' }));

    const items = buildItems({ storedMessages, unreadAfterSequenceNumber: 1 });

    expect(items.map((item) => item.startsUnread)).toEqual([false, true, false]);
  });
});

it.each([
  ['2027-01-20T00:10:00', 'Today'],
  ['2027-01-19T23:50:00', 'Yesterday'],
  ['2027-01-14T12:00:00', 'Thursday'],
  ['2027-01-13T12:00:00', 'Jan 13'],
  ['2026-12-31T12:00:00', 'Dec 31, 2026'],
])('names the day of %s "%s"', (timestamp, expected) => {
  expect(formatMessageDay(timestamp, new Date('2027-01-20T08:00:00'))).toBe(expected);
});
