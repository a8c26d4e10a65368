import { formatCampaignTiming } from '@/features/campaigns/formatCampaign';
import { getChangeBadge } from '@/features/dashboard/metrics';
import { getDateRange } from '@/features/events/dateFilter';
import { addSeenStory, orderStoryGroups } from '@/features/stories/storyGroups';

describe('getDateRange for this weekend', () => {
  it.each([
    ['Monday', '2027-01-04', '2027-01-09'],
    ['Saturday', '2027-01-09', '2027-01-09'],
    ['Sunday', '2027-01-10', '2027-01-10'],
  ])('on a %s ends on that week’s Sunday', (_weekday, today, expectedFrom) => {
    expect(getDateRange({ kind: 'weekend' }, today)).toEqual({
      from: expectedFrom,
      to: '2027-01-10',
    });
  });
});

describe('formatCampaignTiming on a Friday night in Chicago', () => {
  const now = new Date('2027-01-08T22:00:00-06:00');

  it.each([
    ['2027-01-01T08:00', '2027-01-09T00:00', 'Ends today'],
    ['2027-01-01T08:00', '2027-01-10T21:00', 'Ends Sunday'],
    ['2027-01-01T08:00', '2027-01-15T21:00', 'Ends Jan 15'],
    ['2027-01-09T08:00', '2027-01-15T21:00', 'Starts tomorrow'],
    ['2026-12-01T08:00', '2026-12-24T21:00', 'Ended Dec 24, 2026'],
  ])('from %s to %s reads "%s"', (start, end, expectedText) => {
    const campaign = {
      startsAt: `${start}-06:00`,
      endsAt: `${end}-06:00`,
      timeZone: 'America/Chicago',
    };

    expect(formatCampaignTiming(campaign, now)).toBe(expectedText);
  });
});

describe('getChangeBadge', () => {
  it.each([
    [118, 100, { label: '18%', icon: 'arrow-up', tone: 'success' }],
    [50, 100, { label: '50%', icon: 'arrow-down', tone: 'warning' }],
    [100, 100, { label: '0%' }],
    [5, 0, null],
  ])('compares %i with %i', (current, previous, expectedBadge) => {
    expect(getChangeBadge(current, previous)).toEqual(expectedBadge);
  });
});

describe('seen stories', () => {
  const now = new Date('2027-01-08T12:00:00Z');
  const past = '2027-01-08T11:00:00Z';
  const future = '2027-01-08T13:00:00Z';

  it('puts a business with an unseen story first', () => {
    const seenGroup = { stories: [{ id: 'a', expiresAt: future }] };
    const unseenGroup = { stories: [{ id: 'b', expiresAt: future }] };

    expect(orderStoryGroups([seenGroup, unseenGroup], { a: future }, now)).toEqual([
      unseenGroup,
      seenGroup,
    ]);
  });

  it('drops a business whose stories have expired', () => {
    expect(orderStoryGroups([{ stories: [{ id: 'a', expiresAt: past }] }], {}, now)).toEqual([]);
  });

  it('stores no expired story', () => {
    expect(addSeenStory({ a: past, b: future }, { id: 'c', expiresAt: future }, now)).toEqual({
      b: future,
      c: future,
    });
  });
});
