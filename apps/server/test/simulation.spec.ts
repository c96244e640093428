import { simulate } from '../../../packages/sync/test/simulation/simulate';
import { startServer } from './support';
import { sendTo } from './support/transport';

const [FIRST, LAST = FIRST] = (process.env.SIMULATION_SEEDS ?? '1-6').split('-').map(Number);

it.each(Array.from({ length: LAST - FIRST + 1 }, (_, index) => FIRST + index))(
  'loses, doubles and leaks nothing between simulated phones and the real server: seed %i',
  async (seed) => {
    const server = await startServer();
    const applied = await simulate(seed, { send: sendTo(server), adminToken: server.admin.token }).finally(() =>
      server.stop()
    );
    expect(applied).toBeGreaterThan(0);
  }
);
