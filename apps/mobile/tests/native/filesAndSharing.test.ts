import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { fileService } from '@/native/fileService';
import { sharingService } from '@/native/sharingService';

import { fileContents } from './fakeFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = 'file:///cache/picked.jpg';

beforeEach(() => {
  jest.clearAllMocks();
  fileContents.clear();
  fileContents.set(PICKED_URI, 'pixels');
});

describe('fileService', () => {
  it('describes an upload in the form that React Native sends', async () => {
    expect(await fileService.createUploadPart(PICKED_URI)).toEqual({
      uri: PICKED_URI,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('rejects the upload of a missing file', async () => {
    await expect(fileService.createUploadPart('file:///cache/purged.jpg')).rejects.toThrow(
      'no longer on this phone',
    );
  });

  it('copies a durable image to the document directory', async () => {
    const key = await fileService.saveDurableImage(PICKED_URI);

    expect(fileService.getDurableImageUri(key)).toBe(`file:///document/images/${key}`);
    expect(fileContents.get(`file:///document/images/${key}`)).toBe('pixels');
  });

  it('deletes a durable image', async () => {
    const key = await fileService.saveDurableImage(PICKED_URI);

    await fileService.deleteDurableImage(key);

    expect([...fileContents.keys()]).toEqual([PICKED_URI]);
  });

  it('accepts the deletion of a missing image', async () => {
    await expect(fileService.deleteDurableImage('missing.jpg')).resolves.toBeUndefined();
  });

  it('clears durable images and shared files with the account', async () => {
    await fileService.saveDurableImage(PICKED_URI);
    await sharingService.shareJsonFile('data.json', '{}');

    await fileService.clearAccountFiles();

    expect([...fileContents.keys()]).toEqual([PICKED_URI]);
  });

  it.each(['ImagePicker', 'ImageManipulator'])(
    'clears the photos in %s with the account',
    async (directoryName) => {
      const uri = `file:///cache/${directoryName}/photo.jpg`;
      fileContents.set(uri, 'pixels');

      await fileService.clearAccountFiles();

      expect(fileContents.has(uri)).toBe(false);
    },
  );

  it('clears the image cache with the account', async () => {
    await fileService.clearAccountFiles();

    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

describe('sharingService', () => {
  it('puts a link where the platform reads it', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const url = 'https://example.com/businesses/1';

    await sharingService.shareLink({ title: 'Rye & Co', url });

    expect(Share.share.mock.lastCall[0][Platform.OS === 'ios' ? 'url' : 'message']).toContain(url);
  });

  it('shares JSON as a file', async () => {
    await sharingService.shareJsonFile('data.json', '{"name":"Dana"}');

    const [sharedUri] = shareAsync.mock.lastCall;
    expect(fileContents.get(sharedUri)).toBe('{"name":"Dana"}');
  });
});
