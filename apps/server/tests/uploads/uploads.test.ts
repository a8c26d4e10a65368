import { getThumbnailUrl, MAX_IMAGE_BYTES } from '@townlane/contract';
import { TEST_PNG, uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const user = await createTestUser(server);

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function postFile(bytes) {
  return user.post('/uploads').attach('file', bytes, 'photo.jpg');
}

async function fetchMetadata(url) {
  const response = await user.get(url).expect(200);
  return sharp(response.body).metadata();
}

describe('POST /uploads', () => {
  it('rotates a JPEG with EXIF orientation 6 upright', async () => {
    const bytes = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const metadata = await fetchMetadata(await uploadTestImage(user, bytes));

    expect(metadata).toMatchObject({ width: 20, height: 40 });
  });

  it('strips GPS tags', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } };
    const bytes = await createImage(40, 20).withExif(exif).jpeg().toBuffer();

    const metadata = await fetchMetadata(await uploadTestImage(user, bytes));

    expect(metadata.exif).toBeUndefined();
  });

  it('stores a list-size variant', async () => {
    const url = await uploadTestImage(user, await createImage(1440, 720).jpeg().toBuffer());

    const metadata = await fetchMetadata(getThumbnailUrl(url));

    expect(metadata).toMatchObject({ width: 720, height: 360 });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>')],
  ])('answers 415 for %s named .jpg', async (_format, bytes) => {
    const response = await postFile(bytes);

    expect(response.status).toBe(415);
    expect(response.body.error.message).toBe('Choose a JPEG or PNG photo.');
  });

  it('rejects a truncated JPEG', async () => {
    const bytes = await createImage(800, 800).jpeg().toBuffer();

    const response = await postFile(bytes.subarray(0, bytes.length / 2));

    expect(response.status).toBe(400);
    expect(response.body.error.message).toBe('That photo is damaged. Choose another one.');
  });

  it('accepts a file of exactly 5,242,880 bytes', async () => {
    const response = await postFile(Buffer.concat([TEST_PNG], MAX_IMAGE_BYTES));

    expect(response.status).toBe(201);
  });

  it('answers 413 for one byte more', async () => {
    const response = await postFile(Buffer.concat([TEST_PNG], MAX_IMAGE_BYTES + 1));

    expect(response.status).toBe(413);
    expect(response.body.error.code).toBe('file_too_large');
  });

  it('rejects more than 50 megapixels', async () => {
    const response = await postFile(await createImage(10_000, 5_001).jpeg().toBuffer());

    expect(response.body.error.code).toBe('too_many_pixels');
  });

  it('rejects a request without a file', async () => {
    const response = await user.post('/uploads', {});

    expect(response.body.error.fields).toHaveProperty('file');
  });
});

describe('GET /media/:fileName', () => {
  it('hides an unattached upload from other users', async () => {
    const url = await uploadTestImage(user);
    const stranger = await createTestUser(server);

    const response = await stranger.get(url);

    expect(response.status).toBe(404);
  });

  it('serves an upload to guests once a public record shows it', async () => {
    const avatarUrl = await uploadTestImage(user);
    await user.patch('/me', { avatarUrl }).expect(200);

    const response = await server.guest.get(avatarUrl);

    expect(response.status).toBe(200);
  });
});
