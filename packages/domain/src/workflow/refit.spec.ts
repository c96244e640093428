import { NOW, Oven, people } from '../../test/factory';
import { changesBetween, closestTemplate, fuelsThatMiss, renewTest, reviseTemplate, saveOver } from '..';
import { starterTemplates } from '../templates/starter';

const KNOWN = { hasHadFuel: (model) => model === 'Deck 2' };
const yesNo = (key, label) => ({ key, label, kind: 'bool', required: true });
const list = (variant, items, previous?) =>
  reviseTemplate(previous, { stage: 'production', ...variant }, { items }, NOW);
const edit = (oven, body, extra?) => oven.run('admin', 'editUnit', { id: 'u1' }, body, extra);
const setFuel = (oven, fuel, who = 'production') => oven.run(who, 'setFuel', { id: 'u1' }, { fuel });

describe('a model that has had a fuel', () => {
  it('needs one when the model or the fuel changes, and not for any other edit', () => {
    expect(edit(new Oven({ fuel: 'natural' }), { fuel: null }, KNOWN).body.code).toBe('fuel_required');
    expect(edit(new Oven({ model: 'Wood 1' }), { model: 'Deck 2' }, KNOWN).body.code).toBe('fuel_required');
    expect(edit(new Oven(), { site: 'Mill Lane' }, KNOWN)).toBeNull();
  });

  it('does not pass without one, until the tester sets it and does that list', () => {
    const oven = new Oven();
    oven.fill('production', 'production');
    const pass = () =>
      oven.run(
        'production',
        'editTask',
        { id: 'u1~production' },
        { version: oven.task('production').version, action: { type: 'pass' } },
        KNOWN
      );
    expect(pass().body.blockers.map(({ code }) => code)).toEqual(['fuel_unknown']);
    expect(setFuel(oven, 'natural', 'crating').status).toBe(403);
    expect(setFuel(oven, 'natural')).toBeNull();
    expect(pass().body.blockers).toContainEqual(expect.objectContaining({ code: 'item_unanswered' }));
    expect(setFuel(oven, 'natural', 'tester2')).toBeNull();
    expect(setFuel(oven, 'propane', 'tester2').message).toMatch('already set to Natural gas');
    oven.fill('production', 'production');
    expect(pass()).toBeNull();
  });
});

it('unlocks model and fuel, but not the serial, from a send-back until the next verdict', () => {
  const oven = new Oven().upTo('pass');
  expect(edit(oven, { fuel: 'natural' }).body.code).toBe('field_locked');
  expect(setFuel(oven, 'natural').body.code).toBe('task_approved');
  oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'It is a gas oven' });
  expect(edit(oven, { serial: 'SN-2' }).body.code).toBe('field_locked');
  expect(edit(oven, { model: 'Deck 3', fuel: 'natural' })).toBeNull();
  expect(oven.task('production')).toMatchObject({
    template: { id: 'production-natural' },
    attempts: [{ template: { id: 'production-any' } }]
  });
  oven.upTo('pass');
  expect(edit(oven, { fuel: 'propane' }).body.code).toBe('field_locked');
});

it.each([
  ['propane', []],
  ['electric', [expect.stringMatching(/Carbon monoxide.*900/)]]
])('lets a retest correct the fuel to %s, and holds the unit if the failed check is no longer asked', (fuel, holds) => {
  const oven = new Oven({ fuel: 'natural' });
  oven.answer('production', 'production', 'Carbon monoxide', '900');
  oven.act('production', 'production', 'fail', 'Sooty flame');
  oven.act('production', 'production', 'retest');
  expect(edit(oven, { fuel })).toBeNull();
  expect(oven.task('production').template.id).toBe(`production-${fuel}`);
  expect(oven.unit.holds.map(({ reason }) => reason)).toEqual(holds);
});

describe('a change of fuel in a retest', () => {
  function retested(answers, reasons) {
    const oven = new Oven({ fuel: 'natural' });
    for (const [label, value] of answers) oven.answer('production', 'production', label, value);
    for (const reason of reasons) {
      oven.act('production', 'production', 'fail', reason);
      oven.act('production', 'production', 'retest');
    }
    return oven;
  }
  const holdsOn = (oven) => oven.unit.holds.map(({ reason }) => reason);

  it('holds the unit for a check that failed two attempts ago', () => {
    const oven = retested([['Carbon monoxide', '900']], ['Sooty flame', 'Wrong fuel']);
    edit(oven, { fuel: 'electric' });
    expect(holdsOn(oven)).toContainEqual(expect.stringMatching(/Carbon monoxide.*900/));
  });

  it('holds the unit if the failed reading would now pass, and keeps it held when that reading is given again', () => {
    const oven = retested([['Manifold pressure', '10']], ['Regulator is out']);
    edit(oven, { fuel: 'propane' });
    oven.fill('production', 'production');
    oven.answer('production', 'production', 'Manifold pressure', '10');
    expect(holdsOn(oven)).toEqual([expect.stringContaining('Regulator is out')]);
    expect(oven.act('production', 'production', 'pass').body.code).toBe('on_hold');
  });

  it('holds a unit that failed with only a reason, if any check is dropped', () => {
    const oven = retested([], ['Smells of gas']);
    edit(oven, { fuel: 'electric' });
    expect(holdsOn(oven)).toEqual([expect.stringContaining('Smells of gas')]);
  });

  it('does not hold the unit for a Fail that a Pass has answered', () => {
    const oven = retested([['Carbon monoxide', '900']], ['Sooty flame']).upTo('pass');
    oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'Converted' });
    edit(oven, { fuel: 'electric' });
    expect(holdsOn(oven)).toEqual([]);
  });
});

it('holds the unit for CO 900 through natural, electric and natural again', () => {
  const oven = new Oven({ fuel: 'natural' });
  oven.answer('production', 'production', 'Carbon monoxide', '900');
  expect([edit(oven, { fuel: 'electric' }), edit(oven, { fuel: 'natural' })]).toEqual([null, null]);
  oven.fill('production', 'production');
  expect(oven.unit.holds.map(({ reason }) => reason)).toEqual([expect.stringMatching(/Carbon monoxide.*900/)]);
  expect(oven.act('production', 'production', 'pass').body.blockers).toMatchObject([{ code: 'on_hold' }]);
});

describe('two lists from 1.0.0 that ask different things under one key', () => {
  const lists = [
    list({}, [yesNo('k', 'Door seals'), yesNo('s', 'Straps')]),
    list({ fuel: 'natural' }, [yesNo('k', 'No gas leak'), yesNo('s', 'STRAPS')])
  ];
  const values = (oven) => oven.task('production').items.map(({ value }) => value);

  it('carry no answer or photo from one to the other, even one that comes late', () => {
    const oven = new Oven({}, lists);
    const itemId = oven.item('production', 'Door').id;
    oven.fill('production', 'production');
    oven.photo('production', 'production', { itemId });
    setFuel(oven, 'natural');
    expect(oven.edit('production', 'production', { answers: [{ itemId, value: 'true' }] }).body.code).toBe(
      'unknown_item'
    );
    expect(values(oven)).toEqual([null, 'true']);
    expect(oven.task('production').attachments).toMatchObject([{ itemId: null }]);
  });

  it('hold the unit for a No that is left behind', () => {
    const oven = new Oven({}, lists);
    oven.answer('production', 'production', 'Door', 'false');
    setFuel(oven, 'natural');
    expect(oven.unit.holds).toMatchObject([{ news: { answer: { label: 'Door seals' } } }]);
  });
});

it('gives a copied item a key of its own once it is retyped, and lets a list respell its own', () => {
  const base = list({}, [yesNo('k', 'Door seals'), yesNo('s', 'Straps')]);
  const keys = (last, variant, items) =>
    saveOver(last, { stage: 'production', ...variant }, { items }, { now: NOW, templates: [base] }).items.map(
      ({ key }) => key
    );
  const items = [yesNo('k', 'No gas leak'), yesNo('s', 'straps')];
  expect(keys(undefined, { fuel: 'natural' }, items)).toEqual([expect.stringMatching(/^\w{12}$/), 's']);
  expect(keys({ template: base, live: true }, {}, items)).toEqual(['k', 's']);
});

it('moves only a test that nobody has begun', () => {
  const first = list({}, [yesNo('k', 'Door seals')]);
  const context = {
    actor: people.admin,
    now: NOW,
    templates: [list({}, [yesNo('k', 'Door seals'), yesNo('s', 'Straps')], first)]
  };
  const [blank, answered, pictured] = [1, 2, 3].map(() => new Oven({}, [first]));
  answered.answer('production', 'production', 'Door', 'true');
  pictured.photo('production', 'production');
  const { file, events } = renewTest(blank.file, context);
  expect(file.tasks.production).toMatchObject({
    status: 'pending',
    template: { revision: 2 },
    items: [{ key: 'k' }, { key: 's' }]
  });
  expect(events).toMatchObject([{ code: 'test_renewed' }]);
  expect([file, answered.file, pictured.file].map((one) => renewTest(one, context))).toEqual([null, null, null]);
});

it('tells what changed, with one far move as one change', () => {
  const [a, b, c, d, e] = [...'abcde'].map((key) => yesNo(key, key));
  const changes = changesBetween(
    { name: 'Old', items: [a, b, c, d] },
    { name: 'New', items: [b, { ...c, required: false }, a, e] }
  );
  expect(changes).toMatchObject([
    { is: 'renamed', from: 'Old', to: 'New' },
    { is: 'changed', item: { key: 'c' }, fields: ['required'] },
    { is: 'moved', item: a },
    { is: 'added', item: e },
    { is: 'removed', item: d }
  ]);
});

it('names the fuels whose ovens never get a model’s own list', () => {
  const variant = { stage: 'production', model: 'Deck 2' };
  const lists = [
    ...starterTemplates(NOW).filter(({ fuel }) => fuel !== 'electric'),
    list(variant, [yesNo('k', 'Door')])
  ];
  expect(fuelsThatMiss(lists, variant)).toEqual(['natural', 'propane']);
  expect(closestTemplate(lists, { ...variant, fuel: 'electric' }).model).toBe('Deck 2');
  expect(fuelsThatMiss(lists, { ...variant, fuel: 'natural' })).toEqual([]);
});
