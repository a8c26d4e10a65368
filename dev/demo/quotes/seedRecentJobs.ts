import type { Context } from '@townlane/server/context';

import { upsertDemoResident } from '../accounts';
import { getResidentName } from '../businesses/residents';
import { shiftContext } from '../shiftContext';
import { createDemoRequest } from './createDemoRequest';

const PLUMBING_CATEGORY_ID = 201;
const NEWEST_AGE_HOURS = 4 * 24;
const HOURS_BETWEEN_JOBS = 29;

/** The prices of the two demo owners, in dollars. The lower one wins. */
const RECENT_JOBS: [title: string, ownerDollars: number, competitorDollars: number][] = [
  ['Unclog a bathroom sink', 130, 160],
  ['Replace a shower cartridge', 210, 180],
  ['Relight a water heater', 110, 140],
  ['Insulate basement pipes', 240, 290],
  ['Fix a jammed disposal', 150, 120],
  ['Swap a bathroom faucet', 160, 185],
  ['Replace a wax ring', 170, 145],
  ['Bleed six radiators', 150, 190],
  ['Repair a burst garage line', 320, 280],
  ['Replace a pressure valve', 260, 310],
  ['Clear a laundry drain', 180, 150],
  ['Install a handheld shower', 120, 135],
  ['Replace a rusted trap', 165, 140],
  ['Flush a water heater', 140, 175],
  ['Cap an old gas line', 220, 195],
  ['Install a pedestal sink', 290, 340],
  ['Fix a dishwasher leak', 190, 170],
  ['Add a sump pump alarm', 200, 160],
];

/** A month of decided plumbing requests, for the statistics on the demo owners' dashboards. */
export async function seedRecentJobs(context: Context): Promise<void> {
  const signUpContext = shiftContext(context, { months: -6 });
  for (const [index, [title, ownerDollars, competitorDollars]] of RECENT_JOBS.entries()) {
    const bids = [
      { businessName: 'Northside Pipe Works', dollars: ownerDollars },
      { businessName: 'Lakeview Drain Co.', dollars: competitorDollars },
    ];
    const customerId = await upsertDemoResident(signUpContext, getResidentName(index));
    await createDemoRequest(context, customerId, {
      categoryId: PLUMBING_CATEGORY_ID,
      title,
      description: '',
      ageHours: NEWEST_AGE_HOURS + index * HOURS_BETWEEN_JOBS,
      offers: bids.map((bid) => ({
        ...bid,
        durationDays: 1,
        note: '',
        isAccepted: bid.dollars === Math.min(ownerDollars, competitorDollars),
      })),
    });
  }
}
