import { randomUUID } from 'node:crypto';

import { clientFrameSchema, ERROR_CATALOGUE, serverFrameSchema } from '@townlane/contract';
import { createTestChat } from '@townlane/dev/testing/factories/chat';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';
import { corruptValue } from './corruptions';
import { buildSample, convertToJsonSchema } from './jsonSchema';

const CLIENT_ID = randomUUID();

const server = await setUpTestServer();
const { customer, conversationId } = await createTestChat(server);
const fieldValues = {
  conversationId,
  clientId: CLIENT_ID,
  imageUrl: await uploadTestImage(customer),
};

/** The valid frames that have all fields or all but one, since some fields exclude each other. */
function listValidFrames(frameSchema) {
  const sample = buildSample(convertToJsonSchema(frameSchema), fieldValues);
  const candidates = [
    sample,
    ...Object.keys(sample).map((key) => ({ ...sample, [key]: undefined })),
  ];
  return candidates.filter((frame) => frameSchema.safeParse(frame).success);
}

/** Sends `frames` on a new socket, and returns what the server has sent once it has handled them. */
async function exchangeFrames(frames: unknown[]) {
  expect(frames).not.toEqual([]);
  const socket = await connectUser(server, customer);
  for (const frame of frames) {
    // A repeated clientId would be acknowledged without storing the frame's content.
    socket.webSocket.send(String(JSON.stringify(frame)).replace(CLIENT_ID, randomUUID()));
  }

  const clientId = randomUUID();
  socket.sendFrame({ type: 'message.send', conversationId, clientId, text: 'Last frame' });
  await expect
    .poll(() => socket.frames.find((frame) => frame.clientId === clientId)?.type)
    .toBe('message.ack');
  return socket.frames;
}

describe.each(clientFrameSchema.options.map((schema) => [schema.shape.type.value, schema]))(
  'a %s frame',
  (_type, frameSchema) => {
    it('gives no server error when it is malformed', async () => {
      const frames = listValidFrames(frameSchema).flatMap((frame) =>
        corruptValue(frame, convertToJsonSchema(frameSchema)),
      );

      const errors = (await exchangeFrames(frames)).filter(({ type }) => type === 'error');

      expect(errors.filter(({ code }) => ERROR_CATALOGUE[code].status >= 500)).toEqual([]);
    });

    it('is answered with exactly the fields of the schema', async () => {
      const answers = await exchangeFrames(listValidFrames(frameSchema));

      expect(answers.filter(({ type }) => type === 'error')).toEqual([]);
      for (const answer of answers) expect(answer).toEqual(serverFrameSchema.parse(answer));
    });
  },
);
