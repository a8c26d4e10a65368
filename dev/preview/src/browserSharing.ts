import type { SharingService } from '@/device';

/** Opens a shared link in a new tab, and downloads a shared file. */
export const browserSharing: SharingService = {
  async shareLink({ url }) {
    window.open(url, '_blank', 'noopener');
  },
  async shareJsonFile(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
