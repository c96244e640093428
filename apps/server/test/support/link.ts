import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { finallyDo } from './process';

/** Listens on a free loopback port until the test file is over, and gives the port. */
export async function listenOn(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  finallyDo(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return (server.address() as AddressInfo).port;
}

/** The network between a server and one of the tests' services. It can go silent or break, on cue. */
export class Link {
  /** The service's address, by way of this link. */
  url: string;
  private readonly sockets = new Set<Socket>();
  /** While the link is silent, all that it will deliver once it is back, the closing of a connection included. */
  private held?: (() => void)[];
  private cue?: { text: RegExp; act(): void };

  static async to(address) {
    const link = new Link();
    const { hostname, port } = new URL(address);
    const relay = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
      const far = connect({ host: hostname, port: Number(port), allowHalfOpen: true, noDelay: true });
      near.on('data', (bytes) => link.hear(bytes));
      link.carry(near, far);
      link.carry(far, near);
    });
    link.url = Object.assign(new URL(address), { port: await listenOn(relay) }).href;
    finallyDo(() => link.break());
    return link;
  }

  /** Acts just before the server's next message with this text is passed on. */
  when(text: RegExp, act) {
    this.cue = { text, act };
  }

  get isSilent() {
    return Boolean(this.held);
  }

  silence() {
    this.held ??= [];
  }

  resume() {
    const held = this.held ?? [];
    this.held = undefined;
    for (const deliver of held) deliver();
  }

  break() {
    for (const socket of this.sockets) socket.destroy();
  }

  private hear(bytes) {
    if (!this.cue?.text.test(bytes.toString('latin1'))) return;
    const { act } = this.cue;
    this.cue = undefined;
    act();
  }

  private carry(from: Socket, to: Socket) {
    const pass = (deliver) => (this.held ? this.held.push(deliver) : deliver());
    this.sockets.add(from);
    from.on('data', (bytes) => pass(() => to.write(bytes)));
    from.on('end', () => pass(() => to.end()));
    from.on('error', () => pass(() => to.end()));
  }
}

/** These settings with MySQL behind a link. There is no TLS on it, so that the link can hear its cue. */
export async function mysqlBehindLink(env) {
  const link = await Link.to(env.DATABASE_URL);
  return { link, env: { ...env, DATABASE_URL: `${link.url}?allowPublicKeyRetrieval=true`, DATABASE_CA_FILE: '' } };
}
