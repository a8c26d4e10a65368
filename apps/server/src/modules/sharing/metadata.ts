import { truncateText } from '../../truncateText';
import type { SharePage } from './sharePage';

const MAX_SUMMARY_LENGTH = 200;

/** Absolute URLs, under the property names that Open Graph and schema.org share. */
interface PageUrls {
  url: string;
  image?: string;
}

function summarizePage({ highlight, overline, description }: SharePage): string {
  const text = [highlight, overline, description].filter(Boolean).join(' · ').replace(/\s+/g, ' ');
  return truncateText(text, MAX_SUMMARY_LENGTH);
}

export function createOpenGraph(page: SharePage, urls: PageUrls): Record<string, string> {
  return {
    type: 'website',
    site_name: 'Townlane',
    title: page.title,
    description: summarizePage(page),
    ...urls,
  };
}

/** JSON-LD without empty values. It holds no "<", so no text can close its script element. */
export function serializeStructuredData(page: SharePage, urls: PageUrls): string {
  const data = {
    '@context': 'https://schema.org',
    ...page.structuredData,
    name: page.title,
    description: page.description,
    ...urls,
  };
  const json = JSON.stringify(data, (_key, value: unknown) =>
    value === null || value === '' ? undefined : value,
  );
  return json.replaceAll('<', '\\u003c');
}
