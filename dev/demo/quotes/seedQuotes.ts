import type { Context } from '@townlane/server/context';

import { DEMO_ACCOUNTS, upsertDemoResident, upsertDemoUser } from '../accounts';
import { shiftContext } from '../shiftContext';
import { createDemoRequest } from './createDemoRequest';
import { CUSTOMER_REQUESTS } from './customerRequests';
import { RESIDENT_REQUESTS } from './residentRequests';
import { seedPastHires } from './seedPastHires';
import { seedRecentJobs } from './seedRecentJobs';

/** Needs the demo businesses and their reviews. */
export async function seedQuotes(context: Context): Promise<void> {
  await seedPastHires(context);
  await seedRecentJobs(context);

  const customerId = await upsertDemoUser(context, DEMO_ACCOUNTS.customer);
  for (const request of CUSTOMER_REQUESTS) await createDemoRequest(context, customerId, request);

  const signUpContext = shiftContext(context, { months: -6 });
  for (const request of RESIDENT_REQUESTS) {
    const residentId = await upsertDemoResident(signUpContext, request.customerName);
    await createDemoRequest(context, residentId, request);
  }
}
