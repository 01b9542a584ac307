import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves the exported web build on a free loopback port. */
export async function startBuildServer() {
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    baseURL: `http://127.0.0.1:${server.address().port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
