import { simulate } from '../../../packages/sync/test/simulation/simulate';
import { startServer } from './support';
import { sendTo } from './support/transport';

const [FIRST, LAST = FIRST] = (process.env.SIMULATION_SEEDS ?? '1-6').split('-').map(Number);

it.each(Array.from({ length: LAST - FIRST + 1 }, (_, index) => FIRST + index))(
  'keeps every promise between simulated phones and the real server: seed %i',
  async (seed) => {
    const server = await startServer();
    const send = sendTo(server);
    const adminToken = server.admin.token;
    const read = async (unitId) => {
      const { changes } = (await send({ method: 'GET', path: `/units/${unitId}/changes` }, adminToken)).body;
      const records = (wanted) => changes.filter(({ kind }) => kind === wanted).map(({ record }) => record);
      return { unit: records('unit')[0], tasks: Object.fromEntries(records('task').map((task) => [task.stage, task])) };
    };
    const { faults, tally } = await simulate(seed, { send, read, adminToken }).finally(() => server.stop());
    expect(faults).toEqual([]);
    expect(tally['edits applied']).toBeGreaterThan(0);
  }
);
