import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharingService } from '@/device';

import { openSharedFileDirectory } from './directories';

export const sharingService: SharingService = {
  async shareLink({ title, url }) {
    // Android ignores `url` and shares only `message`.
    const content =
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
    await Share.share(content);
  },

  async shareJsonFile(fileName, json) {
    const file = new File(openSharedFileDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
