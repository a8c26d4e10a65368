import { getSharePath, uuidSchema, type ShareResource } from '@townlane/contract';
import type { Response } from 'express';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { getBusiness } from '../businesses';
import { getCampaign } from '../campaigns';
import { getEvent } from '../events';
import { getListing } from '../listings';
import { sendPage } from '../web';
import { createBusinessPage } from './businessPage';
import { createListingPage } from './listingPage';
import { createOpenGraph, serializeStructuredData } from './metadata';
import { createCampaignPage, createEventPage } from './promotionPages';
import type { SharePage } from './sharePage';

const APP_URL = 'townlane://';

// Each record is read as a guest, whoever asks, so that a page shows only what is public.
const PAGE_LOADERS: Record<ShareResource, (context: Context, id: string) => Promise<SharePage>> = {
  businesses: async (context, id) => createBusinessPage(await getBusiness(context, null, id)),
  listings: async (context, id) => createListingPage(await getListing(context, null, id)),
  campaigns: async (context, id) => createCampaignPage(await getCampaign(context, null, id)),
  events: async (context, id) => createEventPage(await getEvent(context, null, id), context.now),
};

async function findSharePage(
  context: Context,
  resource: ShareResource,
  id: string,
): Promise<SharePage | null> {
  if (!uuidSchema.safeParse(id).success) return null;
  try {
    return await PAGE_LOADERS[resource](context, id);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}

export async function sendSharePage(
  context: Context,
  response: Response,
  resource: ShareResource,
  id: string,
): Promise<void> {
  const page = await findSharePage(context, resource, id);
  if (!page) {
    const data = { title: 'No longer available', appUrl: APP_URL };
    sendPage(context, response.status(404), 'sharing/notFound', data);
    return;
  }

  const { publicUrl } = context.config;
  const urls = {
    url: publicUrl + getSharePath(resource, id),
    ...(page.imageUrl && { image: publicUrl + page.imageUrl }),
  };
  sendPage(context, response, 'sharing/record', {
    ...page,
    facts: page.facts.filter((fact) => fact.text),
    monogram: page.title.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase() ?? '•',
    appUrl: `${APP_URL}${resource}/${id}`,
    openGraph: createOpenGraph(page, urls),
    structuredDataJson: serializeStructuredData(page, urls),
  });
}
