import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';

if (!process.env.TEST_SERVICES_BIN) throw new Error('These tests need the services. Run `npm run test:services`');

export const program = (name) => join(process.env.TEST_SERVICES_BIN, name);

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
