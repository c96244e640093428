import { digestOfValues, HEADERS, valuesCovered } from '@ovens/domain';
import { fakeWorld } from './fake-world';
import { simulate } from './simulate';

const MOST_SEEDS = 300;

/** Whether this check finds a fault in one of the seeds. */
async function notices(check, sabotage) {
  for (let seed = 1; seed <= MOST_SEEDS; seed++) {
    const { faults } = await simulate(seed, fakeWorld(sabotage));
    if (faults.some((fault) => fault.check === check)) return true;
  }
  return false;
}

/** Changes the body of each request. A repeat is changed as its first try was, or the server would refuse its key. */
function rewriting(rewrite) {
  const bodies = new WeakMap();
  return (call) => {
    const { request, token, send } = call;
    if (!request.body) return send(request, token);
    const known = bodies.get(call.store) ?? new Map();
    const key = request.headers[HEADERS.idempotencyKey] ?? request;
    bodies.set(call.store, known);
    if (!known.has(key)) known.set(key, { ...request.body, ...rewrite(request.body, call) });
    return send({ ...request, body: known.get(key) }, token);
  };
}

const rewritingAnswers = (changes) =>
  rewriting(({ answers }) => ({ answers: answers?.map((answer) => ({ ...answer, ...changes })) }));

const taskIn = ({ request, store }) => store.get('task', request.body.taskId ?? request.path.split('/')[2]);

describe('the simulation notices', () => {
  it('when there are no receipts', async () => {
    const forget = ({ request, token, send }) =>
      send({ ...request, headers: { ...request.headers, [HEADERS.idempotencyKey]: undefined } }, token);
    expect(await notices('doubled', forget)).toBe(true);
  });

  it('when an answer does not say what it replaces', async () => {
    expect(await notices('overwritten', rewritingAnswers({ was: undefined }))).toBe(true);
  });

  it("when a colleague's failing answer passes for one's own", async () => {
    expect(await notices('overwritten', rewritingAnswers({ wasAt: undefined }))).toBe(true);
  });

  it('when a verdict covers whatever the task holds by then', async () => {
    const catchUp = rewriting(({ action }, call) => {
      const { store, token } = call;
      const task = action && taskIn(call);
      if (!task) return {};
      const values = valuesCovered(store.get('unit', task.unitId), task, store.sessions.get(token), action.type);
      return { seen: digestOfValues(values) };
    });
    expect(await notices('unseen verdict', catchUp)).toBe(true);
  });

  it('when bad news is not sent ahead of the queue', async () => {
    const swallow = ({ request, token, send }) =>
      request.path === '/bad-news' ? { status: 200, body: {} } : send(request, token);
    expect(await notices('bad news', swallow)).toBe(true);
  });

  it('when a gate does not look sideways', async () => {
    const blinker = async ({ request, token, send, store }) => {
      const unit = request.path === '/handovers' && store.get('unit', request.body.taskId.split('~')[0]);
      const commissioning = unit && unit.stages.commissioning;
      if (commissioning?.failing) {
        const stages = { ...unit.stages, commissioning: { ...commissioning, failing: undefined } };
        store.put('unit', unit.id, { ...unit, stages });
      }
      return send(request, token);
    };
    expect(await notices('sideways', blinker)).toBe(true);
  });

  it("when an answer is refused for a colleague's answer to another item", async () => {
    const wholeTask = rewriting(({ answers }, call) => {
      const task = answers && taskIn(call);
      const isShared = task && task.updatedBy !== call.store.sessions.get(call.token);
      return isShared ? { answers: answers.map((answer) => ({ ...answer, was: 'an older version' })) } : {};
    });
    expect(await notices('refused', wholeTask)).toBe(true);
  });

  it('when there is no scope filter', async () => {
    const seeAll = ({ request, token, send, adminToken }) =>
      send(request, request.path === '/sync' ? adminToken : token);
    expect(await notices('leak', seeAll)).toBe(true);
  });
});
