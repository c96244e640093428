import { createInstrument, editInstrument, instrumentsDue, keysFinding, startOf, tagKey, tagsIn } from '..';
import { NOW, Oven, people } from '../../test/factory';

const keeper = (now, instruments = []) => ({ actor: people.admin, now, instruments });
const instrument = (tag, dueOn, now = '2026-01-01T00:00:00.000Z') =>
  createInstrument({ tag, name: `Meter ${tag}`, dueOn }, tag, keeper(now));
const edited = (before, changes, now) => editInstrument(before, changes, keeper(now));

function testedWith(typed, ...instruments) {
  const oven = new Oven({ fuel: 'natural' });
  oven.instruments = instruments;
  oven.fill('production', 'production');
  oven.answer('production', 'production', 'instrument', typed);
  return oven;
}
const pass = (oven, times = {}) =>
  oven
    .edit('production', 'production', { action: { type: 'pass' }, ...times })
    ?.body.blockers.map(({ message }) => message);

describe('the gate', () => {
  it('takes any instrument while the register is empty', () => {
    const oven = testedWith('banana');
    expect([pass(oven), oven.task('production').calibration]).toEqual([undefined, undefined]);
  });

  it('names each instrument that is unknown, overdue or out of service', () => {
    const retired = edited(instrument('G-4', '2030-01-01'), { retired: true }, '2026-06-01T00:00:00.000Z');
    const register = [instrument('T-1', '2027-01-05'), instrument('T-17', '2027-01-06'), retired];
    expect(pass(testedWith('banana, t–17; T-1, G-4', ...register))).toEqual([
      'Not in the instrument register: banana',
      'Calibration overdue: T-1 was due on 2027-01-05',
      'Out of service: G-4'
    ]);
    expect(pass(testedWith(',', ...register))).toEqual(['Not in the instrument register: ,']);
  });

  it('counts days in the factory’s zone', () => {
    const oven = testedWith('T-1', instrument('T-1', '2027-01-06'));
    oven.now = '2027-01-06T12:00:00.000Z';
    oven.timeZone = 'Pacific/Auckland';
    expect(pass(oven)).toHaveLength(1);
    oven.now = '2027-01-07T05:00:00.000Z';
    oven.timeZone = 'America/Chicago';
    expect(pass(oven)).toBeUndefined();
  });

  it.each(['reckonedAt', 'doneAt'])('judges a verdict that arrives late on its own day, by its %s', (time) => {
    const oven = testedWith('T-1', instrument('T-1', '2027-01-06'));
    oven.now = '2027-01-20T09:00:00.000Z';
    expect(pass(oven)).toHaveLength(1);
    expect(pass(oven, { [time]: NOW })).toBeUndefined();
    expect(oven.task('production').calibration.day).toBe('2027-01-06');
  });

  it('does not believe a clock from before the oven existed, from the future, or against a phone’s reckoning', () => {
    const overdue = testedWith('T-1', instrument('T-1', '2027-01-05'));
    expect(pass(overdue, { doneAt: '2027-01-01T09:00:00.000Z' })).toHaveLength(1);
    const inDate = testedWith('T-1', instrument('T-1', '2027-01-06'));
    inDate.now = '2027-01-09T09:00:00.000Z';
    expect(pass(inDate, { doneAt: NOW, reckonedAt: inDate.now })).toHaveLength(1);
    inDate.now = NOW;
    expect(pass(inDate, { doneAt: '2031-01-01T00:00:00.000Z' })).toBeUndefined();
  });

  it('does not let a verdict be dated to before the register, or to before its own answers', () => {
    const unknown = testedWith('banana', instrument('T-1', '2028-01-01'));
    expect(pass(unknown, { reckonedAt: '2020-01-01T00:00:00.000Z' })).toEqual([
      'Not in the instrument register: banana'
    ]);

    const overdue = testedWith('T-2', instrument('T-1', '2027-01-07'));
    overdue.now = '2027-01-20T09:00:00.000Z';
    overdue.answer('production', 'production', 'instrument', 'T-1');
    expect(pass(overdue, { doneAt: NOW })).toEqual(['Calibration overdue: T-1 was due on 2027-01-07']);
  });

  it('does not take “n/a” for the instruments, unless the item allows it', () => {
    expect(testedWith('T-1').answer('production', 'production', 'instrument', 'N/A').body.code).toBe('must_apply');
  });

  it('is not swayed by what happened to the register between the test and its sync', () => {
    const later = '2027-01-08T09:00:00.000Z';
    const late = (typed, ...register) =>
      pass(Object.assign(testedWith(typed, ...register), { now: '2027-01-09T09:00:00.000Z' }), { reckonedAt: NOW });
    expect(late('T-1', edited(instrument('T-1', '2027-01-05'), { dueOn: '2028-01-08' }, later))).toHaveLength(1);
    expect(late('T-1', edited(instrument('T-1', '2027-02-01'), { retired: true, tag: 'X' }, later))).toBeUndefined();
    expect(late('banana', instrument('T-1', '2028-01-01', later))).toBeUndefined();
  });

  it('lets a technician use instruments of their own, but not an overdue one of the factory’s', () => {
    const oven = new Oven({ fuel: 'natural' }).upTo('complete');
    oven.instruments = [instrument('T-1', '2027-01-05')];
    oven.fill('technician', 'commissioning');
    oven.answer('technician', 'commissioning', 'instrument', 'My manometer, T-1');
    expect(oven.sign('commissioning').body.blockers).toMatchObject([{ code: 'instrument_overdue' }]);
    oven.answer('technician', 'commissioning', 'instrument', 'My manometer');
    expect(oven.sign('commissioning')).toBeNull();
    expect(oven.task('commissioning').calibration.instruments).toMatchObject([{ state: 'unknown' }]);
  });
});

it('keeps each due date with its attempt, on a Fail too, and starts a retest without them', () => {
  const oven = testedWith('t-1, banana', instrument('T-1', '2027-01-05'));
  expect(oven.act('production', 'production', 'fail', 'Leak')).toBeNull();
  oven.act('production', 'production', 'retest', 'Sealed');
  expect(oven.task('production').calibration).toBeUndefined();
  expect(oven.task('production').attempts[0].calibration.instruments).toEqual([
    { tag: 'T-1', name: 'Meter T-1', dueOn: '2027-01-05', state: 'overdue' },
    { tag: 'banana', name: null, dueOn: null, state: 'unknown' }
  ]);
});

it('reads tags between commas, each once, and finds one by its whole words', () => {
  expect(tagsIn({ use: 'instruments', value: ' Fluke 87,t-17; T–17\n#G-4. ' }).map(tagKey)).toEqual([
    'fluke 87',
    't-17',
    'g-4'
  ]);
  expect(tagsIn({ use: 'instruments', kind: 'text', value: 'n/a' })).toEqual(['n/a']);
  expect(tagsIn({ use: 'instruments', kind: 'text', value: 'n/a', allowNa: true })).toEqual([]);
  expect(tagsIn({ value: 'T-17' })).toEqual([]);
  expect(keysFinding('Meter:DMM-7')).toEqual(['meter dmm-7', 'meter', 'dmm-7']);
});

it('lists the instruments in service that are due within 30 days, earliest first', () => {
  const register = [instrument('A', '2027-02-05'), instrument('B', '2027-02-06'), instrument('C', '2026-12-01')];
  const retired = edited(instrument('D', '2020-01-01'), { retired: true }, NOW);
  expect(instrumentsDue([...register, retired], '2027-01-06').map(({ tag }) => tag)).toEqual(['C', 'A']);
});

it.each([
  ['2027-03-14', 'America/Chicago', '2027-03-14T06:00:00.000Z'],
  ['2027-03-15', 'America/Chicago', '2027-03-15T05:00:00.000Z'],
  ['2027-01-06', 'Asia/Kathmandu', '2027-01-05T18:15:00.000Z'],
  ['2027-01-06', 'Pacific/Kiritimati', '2027-01-05T10:00:00.000Z']
])('starts %s in %s at %s', (day, zone, instant) => expect(startOf(day, zone)).toBe(instant));
