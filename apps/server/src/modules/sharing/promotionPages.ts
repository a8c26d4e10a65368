import type { Campaign, CityEvent } from '@townlane/contract';
import { subMilliseconds } from 'date-fns';

import { PAGE_LOCALE, type SharePage } from './sharePage';

export function createCampaignPage(campaign: Campaign): SharePage {
  const { business, startsAt, endsAt, timeZone } = campaign;
  const dateFormat = new Intl.DateTimeFormat(PAGE_LOCALE, { dateStyle: 'medium', timeZone });
  // The end is exclusive: a campaign that ends at midnight ends on the day before.
  const dates = dateFormat.formatRange(new Date(startsAt), subMilliseconds(endsAt, 1));
  return {
    title: campaign.title,
    overline: `Offer from ${business.name}`,
    highlight: campaign.badge,
    description: campaign.body,
    imageUrl: campaign.imageUrl,
    facts: [{ label: 'Valid', text: dates }],
    structuredData: {
      '@type': 'Offer',
      validFrom: startsAt,
      validThrough: endsAt,
      offeredBy: { '@type': 'Organization', name: business.name },
    },
  };
}

export function createEventPage(event: CityEvent, now: Date): SharePage {
  const { business, startsAt, endsAt, timeZone } = event;
  const isCancelled = event.cancelledAt !== null;
  const timeFormat = new Intl.DateTimeFormat(PAGE_LOCALE, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return {
    title: event.title,
    overline: `${new Date(endsAt) <= now ? 'Past event' : 'Event'} · ${event.cityName}`,
    highlight: isCancelled
      ? 'The organiser cancelled this event.'
      : timeFormat.formatRange(new Date(startsAt), new Date(endsAt)),
    description: event.description,
    imageUrl: event.imageUrl,
    facts: [
      { label: 'Venue', text: event.venueName },
      { label: 'Address', text: event.address },
      { label: 'Organiser', text: business?.name },
    ],
    structuredData: {
      '@type': 'Event',
      startDate: startsAt,
      endDate: endsAt,
      eventStatus: `https://schema.org/${isCancelled ? 'EventCancelled' : 'EventScheduled'}`,
      location: {
        '@type': 'Place',
        name: event.venueName,
        address: {
          '@type': 'PostalAddress',
          streetAddress: event.address,
          addressLocality: event.cityName,
        },
      },
      organizer: business && { '@type': 'Organization', name: business.name },
    },
  };
}
