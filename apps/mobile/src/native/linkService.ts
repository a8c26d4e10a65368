import { openSettings, openURL } from 'expo-linking';

import type { LinkService } from '@/device';

export const linkService: LinkService = {
  // No canOpenURL check: it is false for any scheme that the manifest does not declare.
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
};
