import { once } from 'node:events';
import { connect } from 'node:net';

const DEFAULT_PORTS = { PORT: 3000, METRO_PORT: 8081, PREVIEW_PORT: 8082 };

/** Connects rather than binds, because macOS lets two addresses bind the same port. */
async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** The port that `variableName` sets, or its default. Throws if it is invalid or in use. */
export async function readAvailablePort(
  variableName: keyof typeof DEFAULT_PORTS,
  environment: NodeJS.ProcessEnv,
): Promise<number> {
  const value = environment[variableName] || DEFAULT_PORTS[variableName];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be a port number from 1 to 65535, received "${value}"`);
  }
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use. Stop the program that listens on it, or set ${variableName} in .env.`,
    );
  }
  return port;
}
