import type { ConversationSubject } from '@townlane/contract';
import type { Context } from '@townlane/server/context';

import { DEMO_ACCOUNTS, upsertDemoResident, upsertDemoUser } from '../accounts';
import { findDemoBusiness } from '../businesses';
import { findDemoListing } from '../listings';
import { findDemoQuoteRequest } from '../quotes';
import { createDemoChat, type DemoChat } from './createDemoChat';
import { seedPastInquiries } from './seedPastInquiries';

type SubjectNames = { listingTitle: string } | { businessName: string; requestTitle?: string };

interface ChatScript extends Pick<DemoChat, 'messages' | 'isUnread'> {
  /** By default the demo customer. */
  customerName?: string;
  subject: SubjectNames;
}

const CHAT_SCRIPTS: ChatScript[] = [
  {
    subject: { businessName: 'Northside Pipe Works', requestTitle: 'Fix leaking bathroom sink' },
    messages: [
      ['provider', 280, 'Thanks for choosing us! Could you send a photo of the sink?'],
      ['customer', 262, { emoji: '🚰' }],
      ['customer', 261, 'Here it is. The shut-off valve is a bit stiff.'],
      ['provider', 12, 'No problem, we carry spares. Does Tuesday at 10 work?'],
    ],
    isUnread: true,
  },
  {
    subject: { listingTitle: 'Honda Civic EX, one owner' },
    messages: [
      ['customer', 190, 'Hi! Could my mechanic look the car over before I decide?'],
      ['provider', 171, 'Sure. I can meet you at any shop near Lincoln Square.'],
      ['customer', 165, 'Great, I’ll book a slot and let you know.'],
    ],
  },
  {
    subject: { businessName: 'Rye & Co' },
    messages: [
      ['customer', 1650, 'Could you set aside two caraway ryes for tomorrow?'],
      ['provider', 1610, 'Done! They’ll be at the counter under Dana.'],
    ],
  },
  {
    subject: { businessName: 'Spoke' },
    messages: [
      ['customer', 5900, 'My rear brake has started to rub. Can I just walk in?'],
      ['provider', 5850, 'Any time. It’s usually a ten-minute fix.'],
      ['customer', 4400, 'It rides like new. Thank you!'],
    ],
  },
  {
    customerName: 'Sofia Petrov',
    subject: { listingTitle: 'Blue mid-century armchair' },
    messages: [
      ['customer', 400, 'Is the armchair still available?'],
      ['provider', 380, 'It is! You’re welcome to come and try it.'],
      ['customer', 55, 'Would you take $130 if I pick it up tonight?'],
    ],
    isUnread: true,
  },
  {
    customerName: 'Rafael Soto',
    subject: { businessName: 'Northside Pipe Works' },
    messages: [
      ['customer', 9, 'Our radiator valve is dripping onto the floor.'],
      ['customer', 8, 'Is anyone free this week?'],
    ],
    isUnread: true,
  },
  {
    customerName: 'Jamal Wright',
    subject: { businessName: 'Lakeview Drain Co.' },
    messages: [['customer', 21, 'How much is a camera inspection for a two-flat?']],
    isUnread: true,
  },
];

async function findSubject(context: Context, names: SubjectNames): Promise<ConversationSubject> {
  if ('listingTitle' in names) {
    return { listingId: (await findDemoListing(context, names.listingTitle)).id };
  }
  const businessId = (await findDemoBusiness(context, names.businessName)).id;
  if (!names.requestTitle) return { businessId };
  return { businessId, requestId: (await findDemoQuoteRequest(context, names.requestTitle)).id };
}

export async function seedChats(context: Context): Promise<void> {
  await seedPastInquiries(context);
  for (const { customerName, subject, ...chat } of CHAT_SCRIPTS) {
    const customerId = customerName
      ? await upsertDemoResident(context, customerName)
      : await upsertDemoUser(context, DEMO_ACCOUNTS.customer);
    await createDemoChat(context, {
      ...chat,
      customerId,
      subject: await findSubject(context, subject),
    });
  }
}
