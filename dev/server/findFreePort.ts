import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** For a program that cannot report the port that it got for port 0. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
