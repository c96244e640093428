import { Turns } from './turns';

const BUSY = { status: 503, body: { code: 'busy' } };
const never = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one owner’s many jobs do not keep another’s waiting', async () => {
  const turns = new Turns({ atOnce: 1, eachWaiting: 9, patienceMs: 1_000 });
  const order = [];
  const jobs = ['a1', 'a2', 'a3', 'b1', 'b2', 'c1'];
  await Promise.all(jobs.map((job) => turns.take(job[0], async () => order.push(job))));
  expect(order).toEqual(['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test('a job that fails gives up its turn', async () => {
  const turns = new Turns({ atOnce: 1, eachWaiting: 1, patienceMs: 1_000 });
  const failing = turns.take('a', () => Promise.reject(new Error('Broken')));
  const next = turns.take('a', async () => 'done');
  await expect(failing).rejects.toThrow('Broken');
  expect([await next, turns.running]).toEqual(['done', 0]);
});

test('a job is refused, and never runs, if too many wait or it waits too long', async () => {
  const turns = new Turns({ atOnce: 1, eachWaiting: 1, patienceMs: 1_000 });
  const work = jest.fn();
  void turns.take('a', never);
  const late = turns.take('a', work);
  await expect(turns.take('a', work)).rejects.toMatchObject(BUSY);
  jest.advanceTimersByTime(1_000);
  await expect(late).rejects.toMatchObject(BUSY);
  expect([work.mock.calls, turns.waiting]).toEqual([[], 0]);
});
