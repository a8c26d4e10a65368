import { formatTimeLeft } from '@/features/quotes/formatQuotes';

describe('formatTimeLeft', () => {
  it.each([
    ['2027-03-01T12:00:05Z', '14 days left'],
    ['2027-03-14T12:00:00Z', '1 day left'],
    ['2027-03-14T12:30:00Z', '23 hours left'],
    ['2027-03-15T11:00:00Z', '1 hour left'],
    ['2027-03-15T11:30:00Z', 'Under an hour left'],
  ])('at %s gives "%s" until noon on March 15', (now, expectedText) => {
    expect(formatTimeLeft('2027-03-15T12:00:00Z', new Date(now))).toBe(expectedText);
  });
});
