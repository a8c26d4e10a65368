import { expect, it, onTestFinished } from 'vitest';

import { readAvailablePort } from '../server/ports';
import { findClosedPort, startListener } from './listeners';

it('returns the configured port when it is free', async () => {
  const port = await findClosedPort();

  expect(await readAvailablePort('PORT', { PORT: String(port) })).toBe(port);
});

it('names a busy port and the variable that changes it', async () => {
  const { port, stop } = await startListener();
  onTestFinished(stop);

  await expect(readAvailablePort('METRO_PORT', { METRO_PORT: String(port) })).rejects.toThrow(
    `Port ${port} is in use. Stop the program that listens on it, or set METRO_PORT in .env.`,
  );
});

it.each(['http', '0', '65536', '80.5'])('rejects the port "%s"', async (value) => {
  await expect(readAvailablePort('PORT', { PORT: value })).rejects.toThrow(
    `PORT must be a port number from 1 to 65535, received "${value}"`,
  );
});
