import type { DemoRequest } from './createDemoRequest';

/** The demo customer's requests, oldest first. Every status occurs. */
export const CUSTOMER_REQUESTS: DemoRequest[] = [
  {
    categoryId: 204,
    title: 'Paint the living room and hallway',
    description: 'About 420 sq ft of wall, off-white over pale yellow. A few nail holes to fill.',
    ageHours: 24 * 24,
    district: 'Lincoln Park',
    neededInDays: 12,
    budgetDollars: 700,
    offers: [
      {
        businessName: 'Second Coat Painters',
        dollars: 840,
        durationDays: 2,
        note: 'Two coats, with paint and patching included.',
      },
    ],
  },
  {
    categoryId: 801,
    title: 'Deep clean before guests arrive',
    description: 'Two bedrooms and one bath, including the oven and the inside of the fridge.',
    ageHours: 17 * 24,
    district: 'Lincoln Park',
    isCancelled: true,
  },
  {
    categoryId: 202,
    title: 'Install two ceiling fans',
    description: 'Both bedrooms have a light fixture and a wall switch. I have the fans.',
    ageHours: 9 * 24,
    district: 'Lincoln Park',
    budgetDollars: 400,
    offers: [
      {
        businessName: 'Bright Line Electric',
        dollars: 340,
        durationDays: 1,
        note: 'Includes fan-rated ceiling boxes.',
        isAccepted: true,
      },
      { businessName: 'Ohm Sweet Ohm', dollars: 395, durationDays: 1, note: '' },
    ],
  },
  {
    categoryId: 201,
    title: 'Replace kitchen faucet',
    description:
      'The old one drips at the base and the handle is loose. I’ve bought a single-hole pull-down faucet. The shut-off valves are under the sink, and one is a bit stiff.',
    ageHours: 3 * 24,
    district: 'Lincoln Park',
    neededInDays: 11,
    budgetDollars: 250,
    photoEmojis: ['🚰', '🔧'],
    offers: [
      {
        businessName: 'Northside Pipe Works',
        dollars: 190,
        durationDays: 2,
        note: 'New supply lines and a one-year warranty included.',
      },
      {
        businessName: 'Halsted Home Repair',
        dollars: 165,
        durationDays: 3,
        note: 'Labor only. You supply the faucet.',
      },
      {
        businessName: 'Lakeview Drain Co.',
        dollars: 240,
        durationDays: 1,
        note: 'We can come tomorrow morning.',
      },
    ],
  },
  {
    categoryId: 201,
    title: 'Fix leaking bathroom sink',
    description: 'Water collects in the cabinet whenever the sink drains.',
    ageHours: 25,
    district: 'Lincoln Park',
    neededInDays: 5,
    photoEmojis: ['💧'],
    offers: [
      {
        businessName: 'Northside Pipe Works',
        dollars: 170,
        durationDays: 2,
        note: 'We’ll replace the trap and the tailpiece. Parts included.',
        isAccepted: true,
      },
      {
        businessName: 'Lakeview Drain Co.',
        dollars: 210,
        durationDays: 1,
        note: 'Includes clearing the drain line.',
      },
    ],
  },
  {
    categoryId: 701,
    title: 'Move a sofa and a dresser',
    description: 'From a second-floor walk-up to a building with an elevator, three miles away.',
    ageHours: 2,
    district: 'Lincoln Park',
    neededInDays: 13,
  },
];
