import Constants from 'expo-constants';
import { z } from 'zod';

const manifestSchema = z.object({
  version: z.string(),
  /** The address of Metro. Only a development build has one. */
  hostUri: z.string().optional(),
  extra: z.object({
    apiUrl: z.string().optional(),
    apiPort: z.string().default('3000'),
    mapboxAccessToken: z.string().optional(),
    sentryDsn: z.string().optional(),
  }),
});

interface Settings {
  /** Has no trailing slash. */
  apiUrl: string;
  appVersion: string;
  mapboxAccessToken: string | undefined;
  sentryDsn: string | undefined;
}

function getApiUrl({ hostUri, extra }: z.infer<typeof manifestSchema>): string {
  if (extra.apiUrl) return extra.apiUrl.replace(/\/+$/, '');
  if (!hostUri) throw new Error('API_URL must be set in a build that Metro does not serve');
  // "localhost" on a phone is the phone, so use the host that serves the bundle.
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra.apiPort}`;
}

/** Reads the values that app.config.ts put in the build. */
export function readSettings(): Settings {
  const manifest = manifestSchema.parse(Constants.expoConfig);
  return {
    apiUrl: getApiUrl(manifest),
    appVersion: manifest.version,
    mapboxAccessToken: manifest.extra.mapboxAccessToken,
    sentryDsn: manifest.extra.sentryDsn,
  };
}
