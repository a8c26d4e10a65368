import {
  parseMinuteOfDay,
  WEEKDAYS,
  type Business,
  type OpeningInterval,
  type Weekday,
  type WeeklyHours,
} from '@townlane/contract';
import { minutesToMilliseconds } from 'date-fns';

import { PAGE_LOCALE, type PageFact, type SharePage } from './sharePage';

// These are also schema.org's values of dayOfWeek.
const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const timeFormat = new Intl.DateTimeFormat(PAGE_LOCALE, { timeStyle: 'short', timeZone: 'UTC' });

function formatInterval({ open, close }: OpeningInterval): string {
  if (open === '00:00' && close === '24:00') return 'Open 24 hours';
  return [open, close]
    .map((time) => timeFormat.format(minutesToMilliseconds(parseMinuteOfDay(time))))
    .join(' – ');
}

function listHourFacts(hours: WeeklyHours): PageFact[] {
  return WEEKDAYS.map((weekday) => ({
    label: WEEKDAY_NAMES[weekday].slice(0, 3),
    text: hours[weekday].map(formatInterval).join('\n') || 'Closed',
  }));
}

function listHoursSpecifications(hours: WeeklyHours): object[] {
  return WEEKDAYS.flatMap((weekday) =>
    hours[weekday].map(({ open, close }) => ({
      '@type': 'OpeningHoursSpecification',
      dayOfWeek: WEEKDAY_NAMES[weekday],
      opens: open,
      closes: close === '24:00' ? '23:59' : close,
    })),
  );
}

function formatRating({ ratingAvg, ratingCount }: Business): string | null {
  if (ratingAvg === null) return null;
  return `★ ${ratingAvg.toFixed(1)} · ${ratingCount} ${ratingCount === 1 ? 'review' : 'reviews'}`;
}

function createStructuredData(business: Business): SharePage['structuredData'] {
  const { hours, ratingAvg, ratingCount } = business;
  return {
    '@type': 'LocalBusiness',
    telephone: business.phone,
    sameAs: business.website,
    address: {
      '@type': 'PostalAddress',
      streetAddress: business.travelsToCustomers ? null : business.address,
      addressLocality: business.cityName,
    },
    geo:
      business.locationPrecision === 'address'
        ? { '@type': 'GeoCoordinates', latitude: business.lat, longitude: business.lng }
        : null,
    aggregateRating: ratingAvg && {
      '@type': 'AggregateRating',
      ratingValue: ratingAvg,
      reviewCount: ratingCount,
    },
    openingHoursSpecification: hours && listHoursSpecifications(hours),
  };
}

export function createBusinessPage(business: Business): SharePage {
  const { website, hours } = business;
  return {
    title: business.name,
    overline: `${business.categoryName} · ${business.cityName}`,
    highlight: formatRating(business),
    description: business.description,
    imageUrl: business.photoUrls[0] ?? business.logoUrl,
    facts: [
      {
        label: business.travelsToCustomers ? 'Travels to customers' : 'Address',
        text: business.address,
      },
      { label: 'Phone', text: business.formattedPhone, href: `tel:${business.phone}` },
      { label: 'Website', text: website && new URL(website).hostname, href: website },
    ],
    hours: hours && listHourFacts(hours),
    attribution: business.attribution,
    structuredData: createStructuredData(business),
  };
}
