import type { Poster } from './posters';

export interface DemoEvent extends Poster {
  businessName: string;
  title: string;
  description: string;
  /** Counted from today. */
  day: number;
  startTime: string;
  durationHours: number;
  interestedCount: number;
}

export const DEMO_EVENTS: DemoEvent[] = [
  {
    businessName: 'Gallery Fourteen',
    title: 'Open studios: twelve Chicago painters',
    description:
      'For three days the artists move their easels into the gallery. Watch them work, ask questions, and buy straight off the wall. Free entry.',
    day: -1,
    startTime: '11:00',
    durationHours: 56,
    interestedCount: 31,
    emojis: '🎨 🖌️ 🖼️',
    palette: 'rose',
  },
  {
    businessName: 'The Low Note',
    title: 'Late set with the Marlowe Quartet',
    description: 'Hard bop and a few ballads, in two sets. $15 at the door, 21 and over.',
    day: 0,
    startTime: '21:30',
    durationHours: 3,
    interestedCount: 44,
    emojis: '🎷 🎹 🎶',
    palette: 'violet',
  },
  {
    businessName: 'Rye & Co',
    title: 'Sourdough for beginners',
    description:
      'Mix, fold and shape your own loaf with our head baker. You go home with dough to bake in the morning and a jar of our starter.\n\n$45, paid at the door. Aprons and coffee are on us.',
    day: 1,
    startTime: '15:00',
    durationHours: 2.5,
    interestedCount: 27,
    emojis: '🍞 🌾 🥖',
    palette: 'teal',
  },
  {
    businessName: 'Spoke',
    title: 'Easy group ride on the boulevards',
    description:
      'Twelve flat miles at talking pace, with a doughnut stop. Nobody gets left behind. Bring a helmet.',
    day: 2,
    startTime: '10:00',
    durationHours: 2,
    interestedCount: 18,
    emojis: '🚲 🌳 🍩',
    palette: 'green',
  },
  {
    businessName: 'The Brass Lantern',
    title: 'Neighborhood trivia night',
    description: 'Six rounds, teams of up to six, and a $75 tab for the winners. Free to play.',
    day: 3,
    startTime: '19:30',
    durationHours: 2,
    interestedCount: 22,
    emojis: '🍻 🧠 🏆',
    palette: 'blue',
  },
  {
    businessName: 'Mud & Wheel Pottery',
    title: 'Throw your first bowl',
    description:
      'Two hours at the wheel. We glaze and fire your best piece, ready in three weeks. $55.',
    day: 4,
    startTime: '18:00',
    durationHours: 2,
    interestedCount: 12,
    emojis: '🏺 🥣 🎨',
    palette: 'coral',
  },
  {
    businessName: 'Stem Shop',
    title: 'Hand-tied bouquet workshop',
    description:
      'Learn the spiral technique with the week’s best stems. $60 covers flowers and a glass of wine.',
    day: 5,
    startTime: '18:30',
    durationHours: 1.5,
    interestedCount: 15,
    emojis: '💐 ✂️ 🌿',
    palette: 'green',
  },
  {
    businessName: 'Northside Pipe Works',
    title: 'Fix your own faucet: a free class',
    description:
      'Swap a cartridge, stop a running toilet and clear a trap, on our practice bench. Tools provided.',
    day: 6,
    startTime: '17:30',
    durationHours: 1.5,
    interestedCount: 9,
    emojis: '🔧 🚰 💧',
    palette: 'teal',
  },
  {
    businessName: 'Dog-Ear Books',
    title: 'Mystery book club',
    description: 'New faces are welcome, even if you haven’t reached the last chapter.',
    day: 12,
    startTime: '19:00',
    durationHours: 1.5,
    interestedCount: 0,
    emojis: '📚 🔍 🕯️',
    palette: 'violet',
  },
];
