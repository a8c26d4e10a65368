import type { Poster } from './posters';

export interface DemoStory extends Poster {
  businessName: string;
  caption: string;
  ageMinutes: number;
  /** Links the story to the business's running campaign. */
  hasCampaign?: true;
}

export const DEMO_STORIES: DemoStory[] = [
  {
    businessName: 'Rye & Co',
    caption: 'The seeded rye just came out of the oven. It’s usually gone by noon.',
    ageMinutes: 190,
    emojis: '🍞 🌾 🥖',
    palette: 'amber',
  },
  {
    businessName: 'Rye & Co',
    caption: 'Breakfast is served.',
    ageMinutes: 95,
    hasCampaign: true,
    emojis: '🥐 ☕ 🧈',
    palette: 'teal',
  },
  {
    businessName: 'Rye & Co',
    caption: 'New this week: sour cherry pie, by the slice or whole.',
    ageMinutes: 18,
    emojis: '🥧 🍒 ✨',
    palette: 'rose',
  },
  {
    businessName: 'Fade Lab',
    caption: 'Two chairs open after 3 today. Walk right in.',
    ageMinutes: 140,
    emojis: '💈 ✂️ 🪒',
    palette: 'blue',
  },
  {
    businessName: 'Fade Lab',
    caption: 'Hot towel shaves are back on Saturdays.',
    ageMinutes: 42,
    emojis: '🪒 🧴 ✨',
    palette: 'violet',
  },
  {
    businessName: 'Stem Shop',
    caption: 'Six hundred tulips landed this morning.',
    ageMinutes: 260,
    hasCampaign: true,
    emojis: '🌷 💐 🎀',
    palette: 'rose',
  },
  {
    businessName: 'Stem Shop',
    caption: 'Order by 1 PM and we deliver the same day.',
    ageMinutes: 65,
    emojis: '🌻 🌿 🚲',
    palette: 'green',
  },
  {
    businessName: 'Ramen 312',
    caption: 'Tonight only: black garlic tonkotsu. Forty bowls, then it’s gone.',
    ageMinutes: 110,
    emojis: '🍜 🧄 🥟',
    palette: 'coral',
  },
  {
    businessName: 'Spoke',
    caption: 'The repair stand is free. Bring us that squeak.',
    ageMinutes: 170,
    hasCampaign: true,
    emojis: '🚲 🔧 ⚙️',
    palette: 'green',
  },
  {
    businessName: 'The Low Note',
    caption: 'The house trio plays two sets tonight. No cover before 8.',
    ageMinutes: 215,
    emojis: '🎷 🎶 🎹',
    palette: 'violet',
  },
  {
    businessName: 'Halo Doughnuts',
    caption: 'Strawberry glaze, made with real strawberries.',
    ageMinutes: 300,
    emojis: '🍩 🍓 ☕',
    palette: 'rose',
  },
  {
    businessName: 'Northside Pipe Works',
    caption: 'Do you know where your main shut-off is? Find it before you need it.',
    ageMinutes: 620,
    emojis: '🚰 💡 💧',
    palette: 'blue',
  },
  {
    businessName: 'Northside Pipe Works',
    caption: 'A 1920s clawfoot, back in service in Lincoln Park.',
    ageMinutes: 470,
    emojis: '🛁 ✨ 🔧',
    palette: 'amber',
  },
  {
    businessName: 'Northside Pipe Works',
    caption: 'A few days left for the free leak check.',
    ageMinutes: 340,
    hasCampaign: true,
    emojis: '🧰 🔍 💧',
    palette: 'teal',
  },
];
