import { HOME_STORY_GROUP_COUNT, type City, type EmptyCity, type Home } from '@townlane/contract';

import type { Context } from '../../context';
import { listTopRatedBusinesses } from '../businessSearch';
import { listFeaturedCampaigns } from '../campaigns';
import { listCategories } from '../categories';
import { getCityOrNotFound, listNearbyCities } from '../cities';
import { listUpcomingEvents } from '../events';
import { listNewestListings } from '../listings';
import { countOpenRequests } from '../quotes';
import { listStoryGroups } from '../stories';

const SECTION_SIZES = {
  storyGroups: HOME_STORY_GROUP_COUNT,
  campaigns: 6,
  businesses: 6,
  events: 4,
  listings: 8,
};

async function listTopLevelCategories({ db }: Context): Promise<Home['categories']> {
  return (await listCategories(db))
    .filter(({ parentId }) => parentId === null)
    .map(({ id, name, icon }) => ({ id, name, icon }));
}

async function describeEmptyCity(context: Context, city: City): Promise<EmptyCity> {
  const [openRequestCount, nearbyCities] = await Promise.all([
    countOpenRequests(context, city.id),
    listNearbyCities(context.db, city),
  ]);
  return { openRequestCount, nearbyCities };
}

export async function getHome(context: Context, cityId: number): Promise<Home> {
  const city = await getCityOrNotFound(context.db, cityId);
  const [storyGroups, categories, campaigns, topRatedBusinesses, events, listings] =
    await Promise.all([
      listStoryGroups(context, cityId, SECTION_SIZES.storyGroups),
      listTopLevelCategories(context),
      listFeaturedCampaigns(context, cityId, SECTION_SIZES.campaigns),
      listTopRatedBusinesses(context, city, null, SECTION_SIZES.businesses),
      listUpcomingEvents(context, cityId, SECTION_SIZES.events),
      listNewestListings(context, cityId, SECTION_SIZES.listings),
    ]);
  const emptyCity = topRatedBusinesses.length === 0 ? await describeEmptyCity(context, city) : null;
  return {
    city,
    storyGroups,
    categories,
    campaigns,
    topRatedBusinesses,
    events,
    listings,
    emptyCity,
  };
}
