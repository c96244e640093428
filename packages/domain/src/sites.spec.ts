import {
  check,
  forCustomer,
  isAboutSite,
  jobsAtSite,
  ownChecks,
  reviseTemplate,
  say,
  siteChecks,
  sitesAmong,
  templateItemSchema,
  whyLeftOut
} from '.';
import { NOW, Oven, people } from '../test/factory';
import { starterTemplates } from './templates/starter';

/** The test factory calls every oven `u1`, so each one's items are given ids of their own here. */
function taskOf(oven) {
  const task = oven.task('installation');
  return { ...task, items: task.items.map((item) => ({ ...item, id: `${task.serial}/${item.key}` })) };
}
const kitchen = () => ['A', 'B', 'C'].map((serial) => new Oven({ serial, fuel: 'natural' }).upTo('deliver'));
const serials = (checks) => checks.map(({ task }) => task.serial).join('');
function hoodOf(ovens) {
  const hood = siteChecks(ovens.map(taskOf), 'technician').find((row) => row.ovens[0].item.label.startsWith('Hood'));
  return hood && { value: hood.value, ovens: serials(hood.ovens), apart: serials(hood.apart) };
}
function forSite(oven, label, value) {
  const { id: itemId, value: was } = oven.item('installation', label);
  return oven.run(
    'technician',
    'answer',
    { id: 'u1~installation' },
    { answers: [{ itemId, value, was, groupId: 'g' }] }
  );
}

describe('a site', () => {
  it('is one customer at one address, however that was typed', () => {
    const units = [
      { serial: 'SN-10', customer: 'Café Sol', site: '1 Dock St., Leeds' },
      { serial: 'SN-9', customer: 'cafe sol', site: '1 Dock St\nLeeds' },
      { serial: 'SN-11', customer: 'Café Sol', site: '11 Dock St, Leeds' },
      { serial: 'SN-12', customer: 'Bakery', site: '1 Dock St, Leeds' }
    ];
    expect(sitesAmong(units).map((site) => site.units.map(({ serial }) => serial))).toEqual([
      ['SN-9', 'SN-10'],
      ['SN-11'],
      ['SN-12']
    ]);
  });

  it('has as its jobs the ovens that have left the factory and are not signed off', () => {
    const units = ['pass', 'dispatch', 'complete', 'signOff'].map((serial) => new Oven({ serial }).upTo(serial).unit);
    expect(jobsAtSite(units, units[0]).map(({ serial }) => serial)).toEqual(['complete', 'dispatch']);
  });

  it('leaves an oven out of a visit if it may not be in front of the technician', () => {
    const [held, stopped, taken] = kitchen();
    held.hold();
    stopped.act('technician', 'installation', 'stop', 'Wrong fuel');
    taken.answer('technician2', 'installation', 'level', 'true');
    const [here, coming] = ['deliver', 'dispatch'].map((step) => new Oven().upTo(step));
    const why = (...ovens) =>
      ovens.map(({ unit }) =>
        whyLeftOut(
          unit,
          ovens.map((oven) => oven.unit),
          people.technician
        )
      );
    expect(why(held, stopped, taken, here, coming)).toEqual(['held', 'stopped', 'colleague', null, 'not_delivered']);
    expect(why(coming, coming)).toEqual([null, null]);
  });
});

describe('an item about the site', () => {
  const item = { label: 'Hood draws', kind: 'bool', required: true, aboutSite: true };
  const own = { label: 'Oven is level', kind: 'bool', required: true };

  it.each([
    { kind: 'number' },
    { kind: 'readings', points: ['A', 'B'] },
    { kind: 'timer', leastSeconds: 60 },
    { photo: 'required' },
    { kind: 'text', use: 'part' },
    { label: 'Every joint is leak-free' },
    { label: 'Sin fugas de gas' },
    { label: 'Connections show no bubbles under soapy water' },
    { label: 'Gas line passed its pressure-drop test' },
    { label: 'Supply matches the rating plate' },
    { label: 'Uniones probadas con agua jabonosa' },
    { section: 'Gas leak' },
    { label: 'Fuel matches the data plate' }
  ])('cannot be %j', (change) => {
    expect(check(templateItemSchema, { ...item, ...change }).issues).toMatchObject([{ code: 'not_about_site' }]);
    expect(isAboutSite({ ...item, ...change })).toBe(false);
  });

  it('cannot be all that a list requires, in whatever language that is worded', () => {
    const save = (...items) => reviseTemplate(undefined, { stage: 'commissioning' }, { items }, NOW);
    const leak = { ...item, label: 'Gasleitung ist dicht' };
    expect(() => save(item, leak, { ...own, required: false })).toThrow('Keep at least one for each oven');
    expect(save(item, own).items).toHaveLength(2);
  });

  it('belongs only to a checklist that is worked at the site', () => {
    const items = [item, own];
    expect(reviseTemplate(undefined, { stage: 'installation' }, { items }, NOW).items[0].aboutSite).toBe(true);
    expect(() => reviseTemplate(undefined, { stage: 'crating' }, { items: [item] }, NOW)).toThrow(
      'Crating is not done there'
    );
  });

  it('is access, supply, hood and training in the starter lists', () => {
    const lists = starterTemplates(NOW).filter(({ fuel }) => fuel === 'natural');
    const marked = lists.flatMap(({ items }) => items.filter(isAboutSite));
    expect(marked.map(({ label }) => label.split(' ').slice(0, 3).join(' '))).toEqual([
      'Route in is',
      'Gas pipe and',
      'Who made the',
      'Hood or flue',
      'Fresh air reaches',
      'Fire suppression is',
      'Staff can start,',
      'Staff know how',
      'Staff know where',
      'Names of the',
      'Customer has the'
    ]);
  });
});

describe('an answer for a whole site', () => {
  it('does not look given once an oven has joined that lacks it', () => {
    const ovens = kitchen();
    for (const oven of ovens.slice(0, 2)) forSite(oven, 'Hood', 'true');
    expect(hoodOf(ovens.slice(0, 2))).toEqual({ value: 'true', ovens: 'AB', apart: '' });
    expect(hoodOf(ovens)).toEqual({ value: null, ovens: 'ABC', apart: '' });
    expect(ovens[0].events.at(-1).params.groupId).toBe('g');
  });

  it.each(['technician', 'technician2'])(
    'passes by a No that %s gave one oven, which stays on that oven’s list',
    (who) => {
      const ovens = kitchen();
      ovens[1].answer(who, 'installation', 'Hood', 'false');
      expect(hoodOf(ovens)).toEqual({ value: null, ovens: 'AC', apart: 'B' });
      const tasks = ovens.map(taskOf);
      const asksHood = (task) =>
        ownChecks(task, siteChecks(tasks, 'technician')).some(({ label }) => label.startsWith('Hood'));
      expect(tasks.map(asksHood)).toEqual([false, true, false]);
    }
  );

  it('can be taken back by whoever gave it, unless a colleague has found the same', () => {
    const ovens = kitchen();
    for (const oven of ovens) forSite(oven, 'Hood', 'false');
    expect(hoodOf(ovens)).toEqual({ value: 'false', ovens: 'ABC', apart: '' });
    ovens[2].answer('technician2', 'installation', 'Hood', 'false');
    expect(hoodOf(ovens)).toEqual({ value: 'false', ovens: 'AB', apart: 'C' });
    expect(ovens.map((oven) => forSite(oven, 'Hood', 'true')?.status)).toEqual([undefined, undefined, 409]);
    expect(ovens[2].item('installation', 'Hood').value).toBe('false');
  });

  it('reaches no oven that is stopped or marked complete', () => {
    const ovens = kitchen();
    ovens[0].act('technician', 'installation', 'stop', 'Oven fault');
    ovens[1].fill('technician', 'installation');
    ovens[1].act('technician', 'installation', 'complete');
    expect(hoodOf(ovens)).toEqual({ value: null, ovens: 'C', apart: '' });
  });

  it('is refused for a leak check or a reading', () => {
    const [oven] = kitchen();
    expect(forSite(oven, 'leak-free', 'true').body.code).toBe('not_about_site');
    expect(forSite(oven, 'Supply voltage', '230').body.code).toBe('not_about_site');
  });
});

it('tells a customer neither a hold’s reason nor another oven’s label', () => {
  const obstacles = [
    { code: 'on_hold', params: { reason: 'As on SN-9' }, news: { kind: 'fail', reason: 'As on SN-9' } },
    { code: 'wrong_oven', params: { scanned: 'SN-9', serial: 'SN-1' } },
    { code: 'item_failed', params: { label: 'Level' } }
  ];
  expect(obstacles.map((obstacle) => say(forCustomer(obstacle)))).toEqual([
    'On hold',
    'The data plate has not been confirmed',
    'Answered No: Level'
  ]);
});
