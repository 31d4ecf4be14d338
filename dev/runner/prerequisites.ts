import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { PYTHON_PATH } from '../server/python';

const DEFAULT_PORTS = { PostgreSQL: 5432, Redis: 6379 };

export async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

async function checkService(
  name: keyof typeof DEFAULT_PORTS,
  url: string,
  variableName: string,
): Promise<string | null> {
  const { hostname, port } = new URL(url);
  const servicePort = Number(port || DEFAULT_PORTS[name]);
  // A URL without a host names a Unix socket, whose failure the server reports itself.
  return hostname === '' || (await isListening(hostname, servicePort))
    ? null
    : `${name} is not running at ${hostname}:${servicePort}. Start it, or set ${variableName}.`;
}

async function checkPort(port: number): Promise<string | null> {
  return (await isListening('localhost', port))
    ? `Port ${port} is in use. Stop the program that listens on it.`
    : null;
}

/** Returns one message for each prerequisite that is not met. */
export async function findMissingPrerequisites(
  databaseUrl: string,
  redisUrl: string,
  ports: number[],
): Promise<string[]> {
  const messages = await Promise.all([
    existsSync(PYTHON_PATH)
      ? null
      : 'The server\'s packages are not installed. Install Python 3.11 and Poetry, then run "poetry --directory server install".',
    checkService('PostgreSQL', databaseUrl, 'DATABASE_URL'),
    checkService('Redis', redisUrl, 'REDIS_URL'),
    ...ports.map(checkPort),
  ]);
  return messages.filter(message => message !== null);
}
