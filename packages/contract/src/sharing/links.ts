import { z } from 'zod';

/** Each is also the first path segment of the record's screen in the app. */
export const SHARE_RESOURCES = ['businesses', 'listings', 'campaigns', 'events'] as const;
export type ShareResource = (typeof SHARE_RESOURCES)[number];

export const shareSettingsSchema = z.object({
  /** The origin of shared links, without a trailing slash. */
  publicUrl: z.string(),
});
export type ShareSettings = z.infer<typeof shareSettingsSchema>;

/** The path of a record's web page. The prefix separates it from the record's API path. */
export function getSharePath(resource: ShareResource, id: string): string {
  return `/share/${resource}/${id}`;
}
