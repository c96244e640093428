import { ACTIONS, COMMANDS, ITEM_KINDS, requestFor, reviseTemplate, STAGE_RULES, STAGES } from '..';
import { NOW, Oven, people } from '../../test/factory';
import { BAD, breaches, dice, EVERY_KIND, GOOD, randomWork, WORK_TIME } from '../../test/random';

const SEEDS = 250;
const COMMANDS_PER_SEED = 400;
const templates = STAGES.map((stage) =>
  reviseTemplate(undefined, { stage }, { items: stage === 'accounting' ? [] : EVERY_KIND }, NOW)
);

/** Sealed other than by a Fail, or signed: the task has just gone through a gate. */
const wentThrough = (before, after) =>
  after.stage !== 'accounting' &&
  ((after.sealed && !before?.sealed && after.result !== 'fail') || (after.handover && !before?.handover));

it('has every kind of item in its checklist, bar free text', () => {
  expect(new Set(['text', ...EVERY_KIND.map(({ kind }) => kind)])).toEqual(new Set(ITEM_KINDS));
});

it('lets no unit through a gate that it should not pass, in 100,000 random commands from random roles', () => {
  const passed = Object.fromEntries(STAGES.map((stage) => [stage, 0]));
  for (let seed = 1; seed <= SEEDS; seed++) {
    const random = dice(seed);
    const oven = new Oven({}, templates);
    oven.now = WORK_TIME;
    for (let n = 0; n < COMMANDS_PER_SEED; n++) {
      const before = oven.file;
      const tasks = Object.values(before.tasks);
      const open = tasks.filter(({ reach, status }) => reach === 'reached' && status !== 'approved');
      const task = random.pick(open.length && random.chance(90) ? open : tasks);
      const work = randomWork(random, before, task, `tag${n}`);
      if (work.type === 'editTask' && random.chance(8)) work.body.action = { type: random.pick(ACTIONS), reason: 'x' };
      const who = random.chance(15)
        ? random.pick(Object.keys(people))
        : random.pick(['admin', STAGE_RULES[task.stage].role]);
      const version = /Task|handover/.test(work.type) ? task.version - Number(random.chance(3)) : undefined;
      const params = { id: COMMANDS[work.type].route.includes('/units') ? 'u1' : work.id };
      const refusal = oven.run(who, work.type, params, { ...requestFor(work).body, version }, { inked: true });

      const fail = (why) => {
        throw new Error(`seed ${seed}, command ${n} (${JSON.stringify(work)} by ${who}): ${why}`);
      };
      for (const after of Object.values(oven.file.tasks)) {
        const old = before.tasks[after.stage];
        if (after === old) continue;
        if (refusal) fail('a refused command changed a task');
        if (after.version < (old?.version ?? 0)) fail('a version fell');
        if (old?.sealed && after.sealed && after.items !== old.items) fail('a closed checklist changed');
        if (after.reach === 'reached' && old?.reach !== 'reached') {
          const previous = {
            crating: 'production',
            accounting: 'crating',
            shipping: 'crating',
            installation: 'shipping'
          };
          if (!oven.task(previous[after.stage] ?? 'installation').sealed) fail(`${after.stage} opened too early`);
        }
        if (!wentThrough(old, after)) continue;
        if (![STAGE_RULES[after.stage].role, 'admin'].includes(people[who].role)) fail('the wrong role got through');
        const found = breaches(before.unit, after);
        if (found.length) fail(found.join(', '));
        passed[after.stage]++;
      }
    }
  }
  for (const stage of STAGES.filter((name) => name !== 'accounting')) expect(passed[stage]).toBeGreaterThan(100);
});

// Random work seldom reaches a gate with just one thing wrong, and a second fault would hide a rule that is broken.
it('passes a list with one doubtful answer only if the raw values allow it', () => {
  const doubtful = Object.entries(BAD).flatMap(([key, values]) => values.map((value) => [key, value]));
  let passed = 0;
  for (const [seed, [key, value]] of doubtful.entries()) {
    const { pick } = dice(seed + 1);
    const oven = new Oven({}, templates);
    oven.now = WORK_TIME;
    for (const item of oven.task('production').items) {
      if (item.photo) oven.photo('production', 'production', { itemId: item.id });
      const answers = [{ itemId: item.id, value: item.key === key ? value : pick(GOOD[item.key]) }];
      oven.edit('production', 'production', { answers });
    }
    const { unit } = oven;
    if (oven.act('production', 'production', 'pass')) continue;
    expect(breaches(unit, oven.task('production'))).toEqual([]);
    passed++;
  }
  expect(passed).toBeGreaterThan(0);
});

it('passes no oven without a fuel if its model has had one, however the model and fuel are changed', () => {
  const outcomes = { passed: 0, stopped: 0 };
  for (let seed = 1; seed <= 100; seed++) {
    const { pick } = dice(seed);
    const oven = new Oven({ model: pick(['Deck 2', 'Wood 1']) }, templates);
    const fuelled = new Set();
    const known = { hasHadFuel: (model) => fuelled.has(model) };
    const run = (who, type, body, id = 'u1') => oven.run(who, type, { id }, body, known);
    const act = (type) =>
      run(
        'production',
        'editTask',
        { version: oven.task('production').version, action: { type, reason: 'x' } },
        'u1~production'
      );
    const steps = [
      () => fuelled.add('Deck 2'),
      () => run('production', 'setFuel', { fuel: 'natural' }),
      () => run('admin', 'editUnit', { fuel: pick([null, null, 'electric']) }),
      () => run('admin', 'editUnit', { model: pick(['Deck 2', 'Wood 1']) }),
      () => act('fail') ?? act('retest')
    ];
    for (let step = 0; step < 4; step++) pick(steps)();
    oven.now = WORK_TIME;
    for (const item of oven.task('production').items) {
      if (item.photo) oven.photo('production', 'production', { itemId: item.id });
      oven.edit('production', 'production', { answers: [{ itemId: item.id, value: GOOD[item.key][0] }] });
    }
    const lacksFuel = !oven.unit.fuel && fuelled.has(oven.unit.model);
    expect([seed, act('pass')?.body.code]).toEqual([seed, lacksFuel ? 'fuel_unknown' : undefined]);
    outcomes[lacksFuel ? 'stopped' : 'passed']++;
  }
  expect(Math.min(outcomes.passed, outcomes.stopped)).toBeGreaterThan(5);
});
