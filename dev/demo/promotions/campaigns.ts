import type { Poster } from './posters';

export interface DemoCampaign extends Poster {
  businessName: string;
  title: string;
  badge: string;
  body: string;
  /** The first and the last day, counted from today. */
  days: [number, number];
}

export const DEMO_CAMPAIGNS: DemoCampaign[] = [
  {
    businessName: 'Tavern Cut',
    title: 'Two thin-crust pizzas for the price of one',
    badge: '2 for 1',
    body: 'Order any large pizza before 6 PM and the second is on us. Dine in or carry out. The lower-priced pie is the free one.',
    days: [-4, 1],
    emojis: '🍕 🍅 🌶️',
    palette: 'coral',
  },
  {
    businessName: 'Northside Pipe Works',
    title: 'Free leak check with any repair',
    badge: 'Free check',
    body: 'While we’re there, we’ll test every supply line, shut-off valve and toilet in your home, and leave you a written report. It normally costs $89.\n\nMention Townlane when you book. One check per household.',
    days: [-9, 2],
    emojis: '🧰 🔧 💧',
    palette: 'teal',
  },
  {
    businessName: 'Lakeview Drain Co.',
    title: '20% off this week',
    badge: '20% off',
    body: 'Kitchen, bath and main line rodding, with a camera inspection afterward so you can see that it’s clear. Nights and weekends included.',
    days: [-2, 4],
    emojis: '🚿 🛁 🧼',
    palette: 'blue',
  },
  {
    businessName: 'Rye & Co',
    title: 'Coffee and a croissant for $6',
    badge: '$6 breakfast',
    body: 'Any drip coffee with a butter, almond or chocolate croissant, every morning until 10.',
    days: [-6, 8],
    emojis: '🥐 ☕ 🧈',
    palette: 'teal',
  },
  {
    businessName: 'Stem Shop',
    title: 'Three bunches of tulips for $24',
    badge: '3 for $24',
    body: 'Mix any colors you like. We’ll wrap them in brown paper and add the greens for free.',
    days: [-1, 5],
    emojis: '💐 🌷 🎀',
    palette: 'rose',
  },
  {
    businessName: 'Spoke',
    title: 'Full tune-up for $59',
    badge: 'Save $30',
    body: 'Brakes, gears, wheels trued and the drivetrain cleaned. Drop your bike off by noon and ride it home the next day.',
    days: [-10, 16],
    emojis: '🚲 🔧 ⚙️',
    palette: 'green',
  },
  {
    businessName: 'Fretboard School',
    title: 'Your first guitar lesson is free',
    badge: 'Free lesson',
    body: 'Thirty minutes, one to one, for any age. We have guitars to borrow.',
    days: [-12, 24],
    emojis: '🎸 🎶 ⭐',
    palette: 'violet',
  },
  {
    businessName: 'The Dapper Dog',
    title: 'Half-price first groom for puppies',
    badge: '50% off',
    body: 'A gentle bath, a nail trim and plenty of treats for dogs under six months.',
    days: [-3, 27],
    emojis: '🐩 🧼 ✂️',
    palette: 'blue',
  },
  {
    businessName: 'Northside Pipe Works',
    title: '$150 off a new water heater',
    badge: '$150 off',
    body: 'Tank or tankless, installed in a day. We haul the old one away.',
    days: [5, 35],
    emojis: '🔥 🚿 🧰',
    palette: 'blue',
  },
  {
    businessName: 'Northside Pipe Works',
    title: 'Sump pump test for $39',
    badge: '$39',
    body: 'We clean the pit and test the float, the check valve and the backup battery.',
    days: [-60, -32],
    emojis: '☔ 🏠 💧',
    palette: 'green',
  },
];
