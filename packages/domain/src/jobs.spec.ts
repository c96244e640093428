import { jobOf, needsAttention, tripsAmong, unitFromFormat1, viewUnit, warrantyEnd, warrantyInForce } from '.';
import { NOW, Oven, people } from '../test/factory';
import { signedStatement } from '../test/signing';
import { starterSettings } from './templates/starter';

const SETTINGS = starterSettings('UTC');
const TERMS = { ...SETTINGS, warrantyMonths: 12, warrantyMonthsFromDispatch: 15 };
const second = { id: 'second', name: 'second', role: 'technician', dealerId: null };
const asSecond = { actor: second };
const withSecond = { colleague: (id) => (id === second.id ? second : people[id]) };
const UNIT = { id: 'u1' };

const plan = (oven, who, body, extra?) => oven.run(who, 'planVisit', UNIT, body, { ...withSecond, ...extra });
const planReturn = (oven, who, body, extra?) => oven.run(who, 'planReturn', UNIT, body, { ...withSecond, ...extra });
const addItem = (oven, id, text, who = 'technician') => oven.must(who, 'addOpenItem', UNIT, { id, text });
const closeItem = (oven, itemId) => oven.must('admin', 'closeOpenItem', { ...UNIT, itemId }, { note: 'Done' });
const correct = (oven, itemId, text, was?) =>
  oven.run('technician', 'correctOpenItem', { ...UNIT, itemId }, { text, was });
const reasonsOf = (oven, actor, now = NOW) =>
  needsAttention({ units: [viewUnit(actor, oven.unit)], instruments: [] }, actor, now, SETTINGS).map(
    ({ reason, daysLeft }) => [reason, daysLeft]
  );

function readyToSign() {
  const oven = new Oven().upTo('complete');
  oven.fill('technician', 'commissioning');
  return oven;
}

function signOff(oven, body = {}, settings = SETTINGS) {
  const signatureId = oven.photo('technician', 'commissioning', { purpose: 'signature' });
  const { id: taskId, version } = oven.task('commissioning');
  oven.must(
    'technician',
    'handover',
    {},
    { taskId, version, signatureId, customerName: 'Chef', ...body },
    { settings }
  );
  return oven;
}

function leftOpen() {
  const oven = readyToSign();
  addItem(oven, 'tray', 'Crumb tray missing');
  return signOff(oven);
}

describe('the warranty', () => {
  const unit = { delivery: { dispatchedAt: '2027-01-31T23:30:00.000Z' } };

  test.each([
    [12, 15, '2027-02-10', '2028-02-10'],
    [12, 15, '2027-09-10', '2028-04-30'],
    [12, null, '2027-09-10', '2028-09-10'],
    [12, 15, '2020-01-01', '2028-01-31'],
    [null, 1, '2027-02-10', '2027-02-28'],
    [null, null, '2027-02-10', null]
  ])('of %p months from sign-off and %p from dispatch, signed on %s, ends on %p', (months, fromDispatch, day, end) => {
    const settings = { ...SETTINGS, warrantyMonths: months, warrantyMonthsFromDispatch: fromDispatch };
    expect(warrantyEnd(unit, settings, `${day}T12:00:00.000Z`)).toBe(end);
  });

  test('counts its days in the factory’s zone', () => {
    const settings = { ...SETTINGS, warrantyMonthsFromDispatch: 12, timeZone: 'Europe/Madrid' };
    expect(warrantyEnd(unit, settings, NOW)).toBe('2028-02-01');
  });

  test.each([
    ['arrives days late', '2027-01-08T10:00:00.000Z', '2028-01-08'],
    ['is dated before the dispatch', '2020-01-01T10:00:00.000Z', '2028-01-20'],
    ['is dated in the future', '2031-01-01T10:00:00.000Z', '2028-01-20']
  ])('is fixed by a signature that %s', (_case, doneAt, end) => {
    const oven = readyToSign();
    oven.now = '2027-01-20T09:00:00.000Z';
    signOff(oven, { doneAt }, TERMS);
    expect(viewUnit(people.dealer, oven.unit).warrantyEndsOn).toBe(end);
  });

  test('is not fixed by the handover of the installation alone, nor moved by later terms', () => {
    const oven = readyToSign();
    oven.sign('installation');
    expect(oven.unit.warrantyEndsOn).toBeUndefined();
    signOff(oven, {}, TERMS);
    oven.must('admin', 'editUnit', UNIT, { site: 'Quay St' }, { settings: { ...TERMS, warrantyMonths: 3 } });
    expect(oven.unit.warrantyEndsOn).toBe('2028-01-06');
  });
});

describe('a correction of the warranty', () => {
  const correctTo = (oven, warrantyEndsOn, body = {}, who = 'admin') =>
    oven.run(who, 'correctWarranty', UNIT, { warrantyEndsOn, reason: 'Wrong clock', ...body });

  test('is added to the record and its history, and leaves the signed statement as it was', () => {
    const oven = readyToSign();
    const wrongClock = { settings: TERMS, now: '2027-03-01T10:00:00.000Z' };
    signOff(oven, signedStatement(oven.file, 'commissioning', 'en', wrongClock), TERMS);
    expect(oven.events).toContainEqual(
      expect.objectContaining({ code: 'warranty_differs', params: { day: '2028-01-06' } })
    );
    const signed = structuredClone(oven.task('commissioning').handover);

    expect([correctTo(oven, '2028-01-05'), correctTo(oven, '2028-01-06', { reason: 'A day out' })]).toEqual([
      null,
      null
    ]);
    expect(oven.task('commissioning').handover).toEqual(signed);
    expect(oven.unit.warrantyCorrections).toMatchObject([
      { from: '2028-03-01', to: '2028-01-05', reason: 'Wrong clock', by: { id: 'admin' } },
      { from: '2028-01-05', to: '2028-01-06', reason: 'A day out' }
    ]);
    expect(oven.events.at(-1)).toMatchObject({ code: 'warranty_corrected', detail: 'A day out' });
    const dealers = viewUnit(people.dealer, oven.unit);
    expect([dealers.warrantyEndsOn, dealers.warrantyCorrections]).toEqual(['2028-01-06', undefined]);
  });

  test('needs an admin, a sign-off, a reason and another day after the dispatch, and never overwrites unseen', () => {
    const oven = readyToSign();
    expect(correctTo(oven, '2028-02-01').body.code).toBe('not_signed_off');
    signOff(oven, {}, TERMS);
    expect(correctTo(oven, '2028-02-01', {}, 'technician').status).toBe(403);
    expect(correctTo(oven, '2028-02-01', { reason: ' ' }).body.code).toBe('required');
    expect(correctTo(oven, '2028-01-06').body.code).toBe('warranty_unchanged');
    expect(correctTo(oven, '2027-01-05').body.code).toBe('before_dispatch');
    expect(correctTo(oven, '2028-02-01', { was: { warrantyEndsOn: '2028-03-01' } }).status).toBe(409);
    expect([oven.unit.warrantyEndsOn, oven.unit.warrantyCorrections]).toEqual(['2028-01-06', undefined]);
  });
});

describe('the week', () => {
  test('an admin sets the day and the person of an oven that is still on its way, and dealers see neither', () => {
    const oven = new Oven().upTo('dispatch');
    expect(plan(oven, 'admin', { visitOn: '2027-01-12', assigneeId: 'second' })).toBeNull();
    expect(jobOf(oven.unit)).toMatchObject({ stage: 'installation', day: '2027-01-12', assigneeName: 'second' });
    expect(JSON.stringify(viewUnit(people.dealer, oven.unit))).not.toMatch(/2027-01-12|second/);
    plan(oven, 'admin', { visitOn: '2027-01-13' });
    expect(oven.notices.at(-1)).toMatchObject({ code: 'visit_moved', userIds: ['second'] });
  });

  test('a late plan that a colleague has overtaken changes neither the day nor the person', () => {
    const oven = new Oven().upTo('deliver');
    plan(oven, 'technician', { visitOn: '2027-01-11', was: { visitOn: null } });
    const late = { visitOn: '2027-01-12', assigneeId: 'second', was: { visitOn: null, assigneeId: null } };
    expect(plan(oven, 'admin', late).body).toMatchObject({ code: 'stale', changedBy: { name: 'technician' } });
    expect(jobOf(oven.unit)).toMatchObject({ day: '2027-01-11', assigneeId: null });
  });

  test('a technician plans only a job that is theirs or nobody’s, and only for themselves', () => {
    const oven = new Oven().upTo('deliver');
    expect(plan(oven, 'technician', { assigneeId: 'second' }).status).toBe(403);
    expect(plan(oven, 'admin', { assigneeId: 'crating' }).body.code).toBe('unknown_person');
    expect(plan(oven, 'technician', { visitOn: '2027-01-11', assigneeId: 'technician' })).toBeNull();
    expect(plan(oven, 'technician', { visitOn: '2027-01-14' }, asSecond).body.code).toBe('already_taken');
  });

  test('the day goes with its job, and a plan that arrives after the sign-off leaves the return visit alone', () => {
    const sentBack = new Oven().upTo('deliver');
    plan(sentBack, 'admin', { visitOn: '2027-01-12' });
    sentBack.must('admin', 'sendBack', UNIT, { note: 'Recall' });
    expect(sentBack.unit.visitOn).toBeNull();

    const oven = leftOpen();
    expect(plan(oven, 'admin', { visitOn: '2027-01-07', assigneeId: 'second' }).body.code).toBe('no_job');
    expect(jobOf(oven.unit)).toMatchObject({ day: '2027-01-20', assigneeId: 'technician' });
  });

  test('one site’s ovens are one trip for each day and person, earliest first', () => {
    const { unit } = new Oven().upTo('deliver');
    const at = (serial, visitOn, site = unit.site) => ({ ...unit, id: serial, serial, visitOn, site });
    const units = [
      at('A', undefined),
      at('B', '2027-01-25'),
      at('C', '2027-01-25', 'DOCK ST.'),
      at('D', '2027-01-08', 'Quay St'),
      leftOpen().unit,
      new Oven().upTo('signOff').unit
    ];
    expect(
      tripsAmong(units).map(({ day, isReturn, jobs }) => [day, isReturn, jobs.map((job) => job.unit.serial)])
    ).toEqual([
      ['2027-01-08', false, ['D']],
      ['2027-01-20', true, ['SN-1']],
      ['2027-01-25', false, ['B', 'C']],
      [null, false, ['A']]
    ]);
  });
});

describe('a return visit', () => {
  test('is its technician’s and the admins’ concern until the last open item is closed', () => {
    const oven = leftOpen();
    expect(reasonsOf(oven, people.technician)).toEqual([['returnVisit', 14]]);
    expect(reasonsOf(oven, people.admin, '2029-01-20T09:00:00.000Z')).toEqual([['returnVisit', -731]]);
    expect([reasonsOf(oven, second), reasonsOf(oven, people.crating)]).toEqual([[], []]);

    addItem(oven, 'knob', 'Knob loose', 'admin');
    closeItem(oven, 'tray');
    expect([jobOf(oven.unit).assigneeId, oven.unit.finishedAt]).toEqual(['technician', null]);
    closeItem(oven, 'knob');
    expect([jobOf(oven.unit), oven.unit.finishedAt]).toEqual([null, NOW]);
  });

  test('is made anew by an item that the office adds years later, and is then nobody’s', () => {
    const oven = new Oven().upTo('signOff');
    oven.now = '2029-03-01T09:00:00.000Z';
    addItem(oven, 'seal', 'Door seal', 'admin');
    expect(jobOf(oven.unit)).toMatchObject({ stage: null, day: '2029-03-15', assigneeId: null });
    expect(reasonsOf(oven, second, oven.now)).toEqual([['returnVisit', 14]]);
  });

  test('takes another owner and day, but not from a late edit, nor once it has ended', () => {
    const oven = leftOpen();
    const was = { returnBy: '2027-01-20', assigneeId: 'technician' };
    expect(planReturn(oven, 'admin', { returnBy: '2027-01-15', assigneeId: 'second', was })).toBeNull();
    expect(oven.notices.at(-1)).toMatchObject({ code: 'return_planned', userIds: ['second'] });
    expect(planReturn(oven, 'technician', { returnBy: '2027-02-01', was }).body.code).toBe('stale');
    expect(planReturn(oven, 'admin', { returnBy: '' }).status).toBe(422);
    expect(oven.unit.returnVisit).toMatchObject({ returnBy: '2027-01-15', assigneeName: 'second' });
    closeItem(oven, 'tray');
    expect(planReturn(oven, 'admin', { returnBy: '2027-02-01' }).body.code).toBe('no_return_visit');
  });

  test('carries the comment and the photos of an optional No, also one that arrives after the signing', () => {
    const oven = readyToSign();
    const { id: itemId } = oven.item('commissioning', 'Test bake');
    const early = oven.photo('technician', 'commissioning', { itemId });
    oven.answer('technician', 'commissioning', 'Test bake', 'false');
    oven.edit('technician', 'commissioning', { answers: [{ itemId, comment: 'Pale at the back' }] });
    signOff(oven);
    const late = oven.photo('technician', 'commissioning', { itemId });
    expect(oven.unit.openItems).toMatchObject([{ comment: 'Pale at the back', attachmentIds: [early, late] }]);
    expect(viewUnit(people.crating, oven.unit).openItems[0]).not.toHaveProperty('comment');
  });

  test('is made for an oven that 1.0.0 signed off with an open item', () => {
    const oven = leftOpen();
    const { returnVisit, ...stored } = oven.unit;
    expect(unitFromFormat1(stored, Object.values(oven.file.tasks)).returnVisit).toEqual(returnVisit);
  });
});

describe('a mistyped open item', () => {
  test('is corrected before the signing, on record, and not after it', () => {
    const oven = readyToSign();
    addItem(oven, 'tray', 'Crumb trya');
    expect(correct(oven, 'tray', 'Crumb tray', { text: 'Crumb trya' })).toBeNull();
    expect(oven.events.at(-1)).toMatchObject({ params: { label: 'Crumb trya' }, detail: 'Crumb tray' });
    expect(correct(oven, 'tray', 'Crumb try', { text: 'Crumb trya' }).status).toBe(409);
    signOff(oven);
    expect(oven.task('commissioning').handover.statement.openItems).toEqual(['Crumb tray']);
    expect(correct(oven, 'tray', 'Nothing').body.code).toBe('open_item_signed');
  });

  test('is not corrected where a checklist’s No opened it', () => {
    const oven = readyToSign();
    oven.answer('technician', 'commissioning', 'Test bake', 'false');
    expect(correct(oven, oven.unit.openItems[0].id, 'Fine').body.code).toBe('open_item_answered');
  });
});

describe('what a signature left on an oven', () => {
  const MAILING = { ...TERMS, sendsMail: true };

  test('does not follow it to another customer after a send-back', () => {
    const oven = signOff(readyToSign(), { customerEmail: 'chef@kitchen.example' }, MAILING);
    expect([oven.unit.customerCopy.status, warrantyInForce(oven.unit)]).toEqual(['waiting', '2028-01-06']);
    oven.must('admin', 'sendBack', UNIT, { note: 'Wrong size' });
    expect([oven.unit.customerCopy, warrantyInForce(oven.unit)]).toEqual([undefined, null]);
  });

  test.each([
    ['sent', undefined],
    ['waiting', 'waiting'],
    ['failed', 'failed']
  ])('at installation, a copy that is %s, is %s after a sign-off with no address', (status, after) => {
    const oven = new Oven().upTo('complete');
    oven.sign('installation', { customerEmail: 'chef@kitchen.example' });
    oven.file = { ...oven.file, unit: { ...oven.unit, customerCopy: { ...oven.unit.customerCopy, status } } };
    oven.fill('technician', 'commissioning');
    expect(signOff(oven, {}, MAILING).unit.customerCopy?.status).toBe(after);
  });
});
