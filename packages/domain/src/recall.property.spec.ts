import { isDeepStrictEqual } from 'node:util';
import { COMMANDS, mayChangeTraces, requestFor, reviseTemplate, STAGES, tracesOf } from '.';
import { NOW, Oven } from '../test/factory';
import { dice, randomWork, SHORT_ITEMS } from '../test/random';

const HOUR = 3_600_000;
const TRACED = [
  { key: 'valve', label: 'Valve lot', kind: 'text', required: false, use: 'part', allowNa: true },
  { key: 'tools', label: 'Tools', kind: 'text', required: false, use: 'instruments' }
];
const list = (variant, items) => reviseTemplate(undefined, variant, { items }, NOW);
const templates = [
  ...STAGES.map((stage) => list({ stage }, stage === 'accounting' ? [] : [...SHORT_ITEMS, ...TRACED])),
  list({ stage: 'production', fuel: 'electric' }, [...SHORT_ITEMS, TRACED[1]])
];

function randomStep(random, { file }, task, tag) {
  if (random.chance(3)) return { type: 'editUnit', id: 'u1', body: { fuel: random.pick(['natural', 'electric']) } };
  const traced = task.items.filter(({ use }) => use);
  if (!traced.length || random.chance(75)) return randomWork(random, file, task, tag);
  const answers = [{ itemId: random.pick(traced).id, value: random.pick(['L-1', 'L-2, L-3', 'n/a', null]) }];
  return { type: 'editTask', id: task.id, body: { answers } };
}

it('skips no change that would alter what a recall finds, over days of work with late and wrong clocks', () => {
  const outcomes = { skipped: 0, changed: 0 };
  for (let seed = 1; seed <= 60; seed++) {
    const random = dice(seed);
    const oven = new Oven({}, templates);
    const hoursOn = (hours) => new Date(Date.parse(oven.now) + hours * HOUR).toISOString();
    for (let n = 0; n < 150; n++) {
      const before = oven.file.tasks;
      const open = Object.values(before).filter(({ reach, status }) => reach === 'reached' && status !== 'approved');
      const task = random.pick(open.length && random.chance(90) ? open : Object.values(before));
      const work = randomStep(random, oven, task, `tag${n}`);
      oven.now = hoursOn(random.pick([0, 1, 30]));
      const doneAt = random.chance(40) ? hoursOn(random.pick([-100, -25, 0, 50])) : undefined;
      const version = /Task|handover/.test(work.type) ? task.version : undefined;
      const params = { id: COMMANDS[work.type].route.includes('/units') ? 'u1' : work.id };
      oven.run('admin', work.type, params, { ...requestFor(work).body, version, doneAt }, { inked: true });

      for (const after of Object.values(oven.file.tasks).filter((each) => each !== before[each.stage])) {
        const was = before[after.stage];
        const traces = tracesOf(after, 'UTC');
        const hasChanged = !isDeepStrictEqual(traces, was ? tracesOf(was, 'UTC') : []);
        const isSkipped = !mayChangeTraces(was, after);
        if (isSkipped && hasChanged) throw new Error(`seed ${seed}, command ${n}: ${JSON.stringify(work)}`);
        if (hasChanged) outcomes.changed++;
        if (isSkipped && traces.length) outcomes.skipped++;
      }
    }
  }
  expect(Math.min(outcomes.skipped, outcomes.changed)).toBeGreaterThan(300);
});
