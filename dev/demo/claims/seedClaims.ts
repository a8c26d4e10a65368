import path from 'node:path';

import { runInTransaction, type Context } from '@townlane/server/context';
import { queryRow } from '@townlane/server/db/query';
import { getCity } from '@townlane/server/modules/cities';
import { createClaim } from '@townlane/server/modules/claims';
import { importBusinesses, ImportReport } from '@townlane/server/modules/imports';

import { CHICAGO_ID } from '../../testing/cityIds';
import { upsertDemoResident } from '../accounts';
import { storeIllustratedImage } from '../images';
import { shiftContext } from '../shiftContext';

interface DemoClaim {
  businessName: string;
  claimantName: string;
  ageHours: number;
  phone: string;
  proof: string;
  hasDocument: boolean;
}

const DEMO_CLAIMS: DemoClaim[] = [
  {
    businessName: 'Second Chapter Books',
    claimantName: 'Harriet Lindqvist',
    ageHours: 20,
    phone: '773 555 0182',
    proof:
      'I opened the shop in 2011. Our city license is attached, and I’m at the counter most days.',
    hasDocument: true,
  },
  {
    businessName: 'Old Anchor Tavern',
    claimantName: 'Declan Moriarty',
    ageHours: 3,
    phone: '312 555 0197',
    proof: 'I handle social media for a few bars in the area.',
    hasDocument: false,
  },
];

async function createDemoClaim(context: Context, claim: DemoClaim): Promise<void> {
  const claimantId = await upsertDemoResident(context, claim.claimantName);
  const business = await queryRow<{ id: string }>(
    context.db,
    'SELECT id FROM businesses WHERE name = $1 AND owner_id IS NULL',
    [claim.businessName],
  );
  const photoUrls = claim.hasDocument
    ? [await storeIllustratedImage(context, claimantId, { emoji: '📜', gradientIndex: 1 })]
    : [];
  await createClaim(context, claimantId, business.id, { ...claim, photoUrls });
}

/** Imports unclaimed businesses, in a transaction of their own, and claims two of them. */
export async function seedClaims(context: Context): Promise<void> {
  await importBusinesses(
    shiftContext(context, { years: -2 }),
    await getCity(context.db, CHICAGO_ID),
    path.join(import.meta.dirname, 'unclaimed.csv'),
    new ImportReport(),
    { attribution: 'Sample business register' },
  );
  await runInTransaction(context, async (transaction) => {
    for (const claim of DEMO_CLAIMS) {
      await createDemoClaim(shiftContext(transaction, { hours: -claim.ageHours }), claim);
    }
  });
}
