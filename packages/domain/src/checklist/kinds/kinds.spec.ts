import {
  check,
  measuresOf,
  reviseTemplate,
  say,
  sayAnswer,
  sayHistory,
  sayHold,
  sayLimits,
  STAGES,
  templateItemSchema
} from '../..';
import { NOW, Oven } from '../../../test/factory';
import { signedStatement } from '../../../test/signing';
import { newerStarters, starterTemplates } from '../../templates/starter';

const ITEMS = [
  { label: 'Level', kind: 'bool', required: false },
  { label: 'Belt', kind: 'number', required: true, min: 290, max: 310, unit: 's', allowNa: true, photo: 'required' },
  { label: 'Flame', kind: 'choice', required: false, options: [{ label: 'Blue' }, { label: 'Yellow', fails: true }] },
  {
    label: 'Decks',
    kind: 'readings',
    required: false,
    points: ['Top', 'Middle', 'Low'],
    leastPoints: 2,
    min: 250,
    max: 270,
    maxSpread: 0.3,
    unit: '°C'
  },
  { label: 'Soak', kind: 'timer', required: false, leastSeconds: 300 },
  { label: 'Valve', kind: 'text', required: false, use: 'part' },
  { label: 'Remark', kind: 'text', required: false }
];
const templatesOf = (items, fuel?) =>
  [...STAGES, 'inspection'].map((stage) =>
    reviseTemplate(undefined, { stage, fuel }, { items: /crating|shipping|accounting/.test(stage) ? [] : items }, NOW)
  );
const START = '2027-01-06T09:00:00.000Z';
const minutesOn = (minutes) => new Date(Date.parse(START) + minutes * 60_000).toISOString();

function bench(templates = templatesOf(ITEMS)) {
  const oven = new Oven({}, templates);
  const give = (label, value) => oven.answer('production', 'production', label, value);
  give('Belt', 'N/A');
  const blockers = () => oven.act('production', 'production', 'pass')?.body.blockers.map(({ code }) => code) ?? [];
  return { oven, give, blockers, item: (label) => oven.item('production', label) };
}

describe('Not applicable', () => {
  it('counts as answered, needs no photo and passes', () => {
    const { oven, item, blockers } = bench();
    expect([item('Belt').value, oven.task('production').progress, blockers()]).toEqual(['n/a', 100, []]);
    expect([sayAnswer(item('Belt'), 'es'), measuresOf(item('Belt'))]).toEqual(['No aplica', []]);
  });

  it.each(['Level', 'Flame', 'Decks', 'Soak', 'Valve'])('is refused for %s, which does not allow it', (label) => {
    expect(bench().give(label, 'n/a').body.code).toBe('must_apply');
  });

  it('stays what was typed in free text', () => {
    const { give, item } = bench();
    give('Remark', 'n/a');
    expect(sayAnswer(item('Remark'))).toBe('n/a');
  });

  it('is not carried onto a list that does not allow it', () => {
    const { oven, item } = bench([...templatesOf(ITEMS), ...templatesOf([{ ...ITEMS[1], allowNa: false }], 'natural')]);
    oven.must('admin', 'editUnit', { id: 'u1' }, { fuel: 'natural' });
    expect(item('Belt').value).toBeNull();
  });
});

it.each([
  ['Flame', ' blue', 'Blue', []],
  ['Flame', 'Yellow', 'Yellow', ['item_failing_option']],
  ['Decks', '260,1; ;260.4', '260.1;;260.4', []],
  ['Decks', '260.1;260.41;', '260.1;260.41', ['item_spread_too_wide']],
  ['Decks', '270;270.1', '270;270.1', ['item_out_of_range']],
  ['Decks', '260', '260', ['item_unfinished']],
  ['Decks', ';271', ';271', ['item_out_of_range', 'item_unfinished']],
  ['Soak', '2027-01-06T09:00:00Z/..', `${START}/..`, ['item_unfinished']],
  ['Soak', `${START}/PT299S`, `${START}/PT299S`, ['item_too_short']]
])('%s answered “%s” stores “%s” and meets %j at the gate', (label, typed, stored, codes) => {
  const { give, item, blockers } = bench();
  expect(give(label, typed)).toBeNull();
  expect([item(label).value, blockers()]).toEqual([stored, codes]);
});

it.each([
  ['Flame', 'Green', 'Flame must be one of: Blue, Yellow'],
  ['Decks', '260;hot', 'Decks: Middle must be a plain number, such as 3.5'],
  ['Decks', '1;2;3;4', 'Decks takes at most 3 readings'],
  ['Decks', ';;', 'Decks must be a plain number, such as 3.5'],
  ['Soak', '300', 'Soak is started and stopped, not typed'],
  ['Soak', '2027-13-06T09:00:00Z/PT300S', 'Soak is started and stopped, not typed']
])('%s refuses “%s”', (label, typed, message) => {
  expect(say(bench().give(label, typed).body)).toBe(message);
});

it('words several readings with their spread, and charts each', () => {
  const { oven, give, item } = bench();
  give('Decks', '260.1;;271');
  expect(sayAnswer(item('Decks'))).toBe('Top: 260.1 °C; Low: 271 °C; spread 10.9 °C');
  expect(sayLimits(item('Decks'), 'es')).toBe('250 – 270 °C; diferencia ≤ 0.3 °C');
  expect(sayHistory(oven.events.at(-1))).toBe('Decks: 260.1 / — / 271');
  expect(measuresOf(item('Decks'))).toMatchObject([
    { label: 'Decks: Top', value: '260.1', outOfRange: false },
    { label: 'Decks: Low', value: '271', outOfRange: true },
    { label: 'Decks: max − min', value: '10.9', max: 0.3, outOfRange: true }
  ]);
  expect(sayAnswer({ kind: 'readings', value: '260;hot' })).toBe('260;hot');
});

it.each([
  ['Flame', 'Yellow', 'Flame: Yellow'],
  ['Decks', '250;260', 'Decks: 250 °C; 260 °C; spread 10 °C'],
  ['Soak', `${START}/PT75S`, 'Soak: 1 min 15 s']
])('a failing %s that comes after the Pass holds the oven, in words', (label, value, words) => {
  const { oven, give, blockers } = bench();
  blockers();
  give(label, value);
  expect(oven.unit.holds.map((hold) => sayHold(hold))).toEqual([expect.stringContaining(words)]);
});

describe('a timed step', () => {
  it('passes once that much time has gone by on the server, whoever stops it', () => {
    const { oven, give, blockers } = bench();
    give('Soak', `${START}/..`);
    expect(oven.unit.stages.production).toMatchObject({ timer: `${START}/..`, timerSeconds: 300 });
    oven.now = minutesOn(1);
    expect(give('Soak', `${START}/PT300S`).body.code).toBe('impossible_time');
    oven.now = minutesOn(5);
    expect(oven.answer('tester2', 'production', 'Soak', `${START}/PT300S`)).toBeNull();
    expect(sayHistory(oven.events.at(-1), 'es')).toBe('Soak: 5 min (antes Cronómetro iniciado)');
    expect(oven.unit.stages.production.timer).toBeUndefined();
    expect(blockers()).toEqual([]);
  });

  it('cannot start in the future, before the oven was made, or earlier than it was started', () => {
    const { oven, give } = bench();
    oven.now = minutesOn(20);
    expect(give('Soak', `${minutesOn(21)}/..`).body.code).toBe('impossible_time');
    expect(give('Soak', `${minutesOn(-1)}/PT300S`).body.code).toBe('impossible_time');
    give('Soak', `${minutesOn(19)}/..`);
    expect(give('Soak', `${minutesOn(10)}/PT300S`).body.code).toBe('impossible_time');
  });

  it.each([300, -300])('is judged by its length alone if a clock that was %d minutes out dated it', (minutes) => {
    const { oven, give, blockers } = bench();
    const start = `${minutesOn(minutes)}?`;
    expect(give('Soak', `${start}/..`)).toBeNull();
    oven.now = minutesOn(4);
    expect(give('Soak', `${start}/PT300S`).body.code).toBe('impossible_time');
    oven.now = minutesOn(5);
    expect(give('Soak', `${start}/PT300S`)).toBeNull();
    expect(blockers()).toEqual([]);
  });

  it('cannot have a certain start called uncertain when it is stopped', () => {
    const { oven, give } = bench();
    oven.now = minutesOn(20);
    give('Soak', `${minutesOn(20)}/..`);
    expect(give('Soak', `${minutesOn(20)}?/PT300S`).body.code).toBe('impossible_time');
  });

  it('cannot be made up by whoever entered the oven or failed it, unless their write says that it waited', () => {
    const { oven, give, item } = bench();
    const earlier = `${minutesOn(-240)}/PT14400S`;
    expect(oven.answer('admin', 'production', 'Soak', earlier).body.code).toBe('impossible_time');
    const answers = [{ itemId: item('Soak').id, value: earlier }];
    expect(oven.edit('admin', 'production', { answers, doneAt: START })).toBeNull();

    oven.now = minutesOn(20);
    oven.act('production', 'production', 'fail', 'Leak');
    oven.act('production', 'production', 'retest');
    expect(give('Soak', `${minutesOn(10)}/PT300S`).body.code).toBe('impossible_time');
  });

  it('cannot have run before the verdict that a retest follows', () => {
    const { oven, give } = bench();
    oven.now = minutesOn(20);
    oven.act('tester2', 'production', 'fail', 'Leak');
    oven.act('production', 'production', 'retest');
    expect(give('Soak', `${minutesOn(10)}/PT300S`).body.code).toBe('impossible_time');
  });
});

it('rules out an OK delivery with a failing choice', () => {
  const oven = new Oven({}, templatesOf(ITEMS.map((item) => ({ ...item, photo: null })))).upTo('dispatch');
  const [, belt, flame] = oven.task('shipping').inspectionItems;
  const answers = (value) => [
    { itemId: belt.id, value: 'n/a' },
    { itemId: flame.id, value }
  ];
  expect(oven.inspect('dealer', { answers: answers('Yellow') }).body.code).toBe('not_ok');
  expect(oven.inspect('dealer', { answers: answers('Blue') })).toBeNull();
});

it('takes no signature in format 1 where that could not name each reading', () => {
  const oven = new Oven({}, templatesOf(ITEMS)).upTo('complete');
  oven.fill('technician', 'commissioning');
  oven.answer('technician', 'commissioning', 'Decks', '260;260');
  expect(oven.sign('commissioning', { statementFormat: 1 }).body.code).toBe('record_changed');
  expect(oven.sign('commissioning', signedStatement(oven.file, 'commissioning', 'en'))).toBeNull();
  const { statement, statementFormat } = oven.task('commissioning').handover;
  expect(statementFormat).toBe(2);
  expect(sayAnswer(statement.checklists[1].items[1])).toBe('Top: 260 °C; Middle: 260 °C; spread 0 °C');
});

it.each([
  [{ kind: 'choice' }, 'needs_two'],
  [{ kind: 'choice', options: [{ label: 'A' }, { label: 'a ' }] }, 'listed_twice'],
  [{ kind: 'choice', options: [{ label: 'A' }, { label: 'N/A' }] }, 'reserved_option'],
  [
    {
      kind: 'choice',
      options: [
        { label: 'A', fails: true },
        { label: 'B', fails: true }
      ]
    },
    'needs_passing_option'
  ],
  [{ kind: 'choice', options: 'A, B' }, 'wrong_type'],
  [{ kind: 'readings', points: ['Top'] }, 'needs_two'],
  [{ kind: 'readings', points: ['Top', 'Low'], leastPoints: 3 }, 'more_than_points'],
  [{ kind: 'readings', points: ['Top', 'Low'], min: 2, max: 1 }, 'min_above_max'],
  [{ kind: 'number', use: 'part' }, 'part_needs_text'],
  [{ kind: 'timer' }, 'needs_duration']
])('a template refuses %j', (fields, code) => {
  expect(check(templateItemSchema, { label: 'X', required: true, ...fields }).issues).toMatchObject([{ code }]);
});

describe('starter lists', () => {
  const starters = starterTemplates(NOW);

  it('include a default for every stage, whose required items are of the three plain kinds', () => {
    const defaults = starters.filter(({ fuel }) => !fuel);
    const required = defaults.flatMap(({ items }) => items.filter((item) => item.required));
    expect(defaults.map(({ stage }) => stage).sort()).toEqual([...STAGES, 'inspection'].sort());
    expect(required.filter(({ kind }) => !['bool', 'number', 'text'].includes(kind))).toEqual([]);
    expect(defaults[0].items.filter((item) => item.required)).toHaveLength(6);
  });

  it('have no limit that is open on one side', () => {
    const items = starters.flatMap((template) => template.items);
    expect(items.filter(({ min, max }) => (min === undefined) !== (max === undefined))).toEqual([]);
  });

  it('are named as such on a record', () => {
    expect(new Oven().task('production').template.starter).toBe(true);
    expect(bench().oven.task('production').template.starter).toBe(false);
  });

  it('move to a new revision, unless an admin has saved or deleted them', () => {
    const [untouched, saved, current] = starters;
    const inForce = [{ ...untouched, items: [] }, { ...saved, items: [], starter: false }, current];
    expect(newerStarters(inForce, NOW)).toEqual([{ ...untouched, revision: 2 }]);
  });
});
