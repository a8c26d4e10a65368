import { z } from 'zod';

import { createTextSchema } from '../common';

const WEBSITE_MESSAGE = 'Enter a web address like example.com.';
// A colon before a digit starts a port, as in "example.com:8080".
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
// User information before the host, as in "bank.com@example.com", disguises the destination.
const PLAIN_HOST_PATTERN = /^https?:\/\/[^\s@/\\?#]+([/?#]\S*)?$/;

const httpUrlSchema = z.url({ protocol: /^https?$/, hostname: /[^.]\.[^.\d][^.]+$/ });

function normalizeWebsite(text: string): string | null {
  if (text === '') return null;
  if (!SCHEME_PATTERN.test(text)) return `https://${text}`;
  return text.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

function isWebsiteUrl(url: string): boolean {
  return PLAIN_HOST_PATTERN.test(url) && httpUrlSchema.safeParse(url).success;
}

/** An http or https URL. A missing scheme becomes https, and blank text becomes null. */
export const websiteSchema = createTextSchema({ min: 0, max: 300 })
  .transform(normalizeWebsite)
  .refine((url) => url === null || isWebsiteUrl(url), WEBSITE_MESSAGE);
