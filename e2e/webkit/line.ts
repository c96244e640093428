import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** One address for a server that stops and comes back on another port. A browser's storage belongs to the address. */
export async function lineTo(server) {
  const sockets = new Set<Socket>();
  let port = Number(new URL(server.url).port);
  const front = createServer((near) => {
    if (!port) return near.destroy();
    const far = connect(port, '127.0.0.1');
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => [near, far].forEach((end) => end.destroy()));
      socket.on('close', () => sockets.delete(socket));
    }
    near.pipe(far).pipe(near);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const cut = () => {
    port = 0;
    sockets.forEach((socket) => socket.destroy());
  };
  return {
    url: `http://127.0.0.1:${front.address().port}`,
    async stopServer() {
      cut();
      await server.app.close();
    },
    async startServer() {
      await server.start();
      port = Number(new URL(server.url).port);
    },
    close() {
      cut();
      front.close();
    }
  };
}
