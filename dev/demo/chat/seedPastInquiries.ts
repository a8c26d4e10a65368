import type { Context } from '@townlane/server/context';

import { upsertDemoResident } from '../accounts';
import { findDemoBusiness } from '../businesses';
import { getResidentName } from '../businesses/residents';
import { createDemoChat } from './createDemoChat';

const INQUIRY_INTERVAL_MINUTES = 3_100;

const GENERAL_INQUIRIES = [
  ['Are you open this Friday?', 'We are, with our usual hours.'],
  ['Do you take cards?', 'Yes, all the major ones, and Apple Pay.'],
  ['Can I get a receipt by email?', 'Of course. Just ask when you pay.'],
] as const;

const PLUMBING_INQUIRIES = [
  ['Do you come out to Rogers Park?', 'Yes, anywhere north of the Loop.'],
  ['Is there a fee for an estimate?', 'No, estimates are free.'],
  ['Our disposal hums but won’t turn. Worth fixing?', 'Usually it’s just a jam. Try the hex key.'],
  ['Can you work in a condo building?', 'Yes. We can send the board our insurance papers.'],
  [
    'A pipe in the garage froze. What do I do?',
    'Shut off the main and open the tap, then call us.',
  ],
  ['Do you service tankless heaters?', 'We do. A flush takes about an hour.'],
  ['Can I buy the faucet myself?', 'Sure. Send a link first and we’ll check that it fits.'],
  ['Do you haul away the old water heater?', 'Yes, that’s included in the price.'],
  ['Could you come on a Saturday?', 'We work Saturdays from 8 to 2.'],
  [
    'Our water runs brown in the morning. Is it the pipes?',
    'Likely old galvanized ones. We can test.',
  ],
  ['Do you pull the permit for a bathroom remodel?', 'We do, and we meet the inspector too.'],
  ['How long is a repair guaranteed?', 'Two years, parts and labor.'],
] as const;

const REPLY_MINUTES = {
  'Northside Pipe Works': 14,
  'Lakeview Drain Co.': 30,
  'Halsted Home Repair': 115,
  'Rye & Co': 45,
  'Fade Lab': 10,
  'Stem Shop': 25,
  Spoke: 60,
};

/** Short answered chats over the past month, which give these businesses a reply time. */
export async function seedPastInquiries(context: Context): Promise<void> {
  let residentIndex = 0;
  for (const [businessName, replyMinutes] of Object.entries(REPLY_MINUTES)) {
    const business = await findDemoBusiness(context, businessName);
    const inquiries =
      businessName === 'Northside Pipe Works' ? PLUMBING_INQUIRIES : GENERAL_INQUIRIES;

    for (const [index, [question, answer]] of inquiries.entries()) {
      const minutesAgo = (index + 1) * INQUIRY_INTERVAL_MINUTES;
      await createDemoChat(context, {
        customerId: await upsertDemoResident(context, getResidentName(residentIndex++)),
        subject: { businessId: business.id },
        messages: [
          ['customer', minutesAgo, question],
          ['provider', minutesAgo - replyMinutes, answer],
        ],
      });
    }
  }
}
