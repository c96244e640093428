import { HEADERS } from '@ovens/domain';
import { FakeServer } from '@ovens/fake';
import { simulate } from './simulate';

/** `SIMULATION_SEEDS=1-10000` makes the long run; `SIMULATION_SEEDS=417` repeats one seed. */
const [FIRST, LAST = FIRST] = (process.env.SIMULATION_SEEDS ?? '1-60').split('-').map(Number);
const HOURS = 3_600_000;

/** @param sabotage changes what the phones' requests meet, to take a safeguard away. */
function fakeWorld(sabotage?) {
  const server = new FakeServer();
  for (const { id, fuel } of server.store.list('template')) if (fuel) server.store.rows.delete(`template/${id}`);
  const adminToken = server.addUser({ email: 'admin@example.com', role: 'admin' }).token;
  const send = (request, token) => server.send(request, token);
  const sendAsPhone = sabotage && ((request, token) => send(...sabotage(request, token, server, adminToken)));
  return { send, sendAsPhone, adminToken, backup: () => server.store.backup() };
}

it(
  `loses, doubles and leaks nothing in seeds ${FIRST} to ${LAST}`,
  async () => {
    let applied = 0;
    for (let seed = FIRST; seed <= LAST; seed++) applied += await simulate(seed, fakeWorld());
    expect(applied).toBeGreaterThan(10 * (LAST - FIRST));
  },
  4 * HOURS
);

describe('the simulation notices', () => {
  const runWith = async (sabotage) => {
    for (let seed = 1; seed <= 300; seed++) await simulate(seed, fakeWorld(sabotage));
  };

  it('when there are no receipts', async () => {
    const forget = (request, token) => [
      { ...request, headers: { ...request.headers, [HEADERS.idempotencyKey]: undefined } },
      token
    ];
    await expect(runWith(forget)).rejects.toThrow(/doubled/);
  });

  it('when there is no version check', async () => {
    const firstSeen = new Map();
    const catchUp = (request, token, server) => {
      const task = server.store.get('task', request.body?.taskId ?? request.path.split('/')[2]);
      const key = request.headers?.[HEADERS.idempotencyKey];
      if (!task || !request.body?.version) return [request, token];
      if (!firstSeen.has(key)) firstSeen.set(key, task.version);
      return [{ ...request, body: { ...request.body, version: firstSeen.get(key) } }, token];
    };
    await expect(runWith(catchUp)).rejects.toThrow(/unseen answer/);
  });

  it('when there is no scope filter', async () => {
    const seeAll = (request, token, _server, adminToken) => [request, request.path === '/sync' ? adminToken : token];
    await expect(runWith(seeAll)).rejects.toThrow(/leak/);
  });
});
