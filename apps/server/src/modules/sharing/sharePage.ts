/** The pages are in English, like the app. */
export const PAGE_LOCALE = 'en-US';

export interface PageFact {
  label: string;
  /** A fact without text is left out. */
  text: string | null | undefined;
  href?: string | null;
}

/** What the page of one record shows. */
export interface SharePage {
  title: string;
  /** The line above the title. */
  overline: string;
  /** The line below the title: a rating, a price or a date. */
  highlight: string | null;
  description: string;
  imageUrl: string | null;
  facts: PageFact[];
  hours?: PageFact[] | null;
  attribution?: string | null;
  /** The schema.org properties other than the name, description, URL and image. */
  structuredData: { '@type': string } & Record<string, unknown>;
}
