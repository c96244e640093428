import { addressNotice, canSeeAttachment, claimDeadline, hasChecklist, myStages, viewEvent, viewFile } from '..';
import { NOW, Oven, people } from '../../test/factory';

function damaged(oven = new Oven().upTo('dispatch')) {
  const attachmentIds = [oven.photo('dealer', 'shipping')];
  expect(oven.inspect('dealer', { id: 'report', condition: 'damaged', attachmentIds })).toBeNull();
  return oven;
}
const decide = (oven, decision) => oven.run('admin', 'decideDamage', { id: 'report' }, { decision, note: 'Decided' });

describe('holds', () => {
  it('block the gate for admins too, but not the recording of what happened', () => {
    const oven = new Oven();
    oven.hold();
    expect(oven.fill('production', 'production')).toBeNull();
    expect(oven.act('admin', 'production', 'pass').message).toBe('On hold: Smells of gas');
    expect(oven.run('production', 'releaseHold', { id: 'h1' }, { note: 'x' }).status).toBe(403);
    oven.release();
    expect(oven.act('production', 'production', 'pass')).toBeNull();
  });

  it("keep a finished unit in the admin's queue", () => {
    const oven = new Oven().upTo('signOff');
    oven.hold();
    expect([myStages(people.admin, oven.unit), oven.unit.finishedAt]).toEqual([['commissioning'], null]);
  });
});

describe('bad news that comes too late', () => {
  it('holds the unit once, quoting a Fail', () => {
    const oven = new Oven().upTo('pass');
    const late = { version: 1, action: { type: 'fail', reason: 'Gas leak' } };
    expect(oven.edit('tester2', 'production', late).status).toBe(409);
    expect(oven.edit('tester2', 'production', { action: late.action }).status).toBe(422);
    expect(oven.unit.holds).toMatchObject([{ source: 'late', reason: expect.stringContaining('Gas leak') }]);
    expect(oven.task('production').status).toBe('approved');
  });

  it('holds for a failing answer, but not for a good one or one since corrected', () => {
    const oven = new Oven().upTo('pass');
    const itemId = oven.item('production', 'Oven temperature').id;
    const send = (...values) =>
      oven.edit('tester2', 'production', { answers: values.map((value) => ({ itemId, value })) });
    send('260');
    send('300', '261');
    expect(oven.unit.holds).toEqual([]);
    send('300');
    oven.act('tester2', 'production', 'fail', 'Overheats');
    expect(oven.unit.holds).toMatchObject([
      { reason: expect.stringMatching(/300 °C$/) },
      { reason: expect.stringMatching(/Reason: Overheats$/) }
    ]);
    for (const { id } of oven.unit.holds) oven.release(id);
    send('300');
    expect(oven.unit.holds).toEqual([]);
  });
});

describe('a verdict against an oven that loses a conflict', () => {
  it('holds the unit, so that nobody passes it unawares, until its author reapplies it', () => {
    const oven = new Oven();
    oven.fill('production', 'production');
    const action = { type: 'fail', reason: 'Gas leak' };
    expect(oven.edit('tester2', 'production', { version: 1, action }).status).toBe(409);
    expect(oven.act('production', 'production', 'pass').message).toContain('Gas leak');
    expect(oven.edit('tester2', 'production', { action })).toBeNull();
    expect([oven.task('production').status, oven.unit.holds]).toEqual(['rejected', []]);
    oven.edit('production', 'production', { version: 1, action });
    expect(oven.unit.holds).toEqual([]);
  });

  it('holds a unit that was signed off while a colleague found it unsafe', () => {
    const oven = new Oven().upTo('signOff');
    oven.edit('admin', 'commissioning', { version: 1, action: { type: 'stop', reason: 'Gas smell' } });
    expect(oven.unit.holds[0].reason).toContain('Could not proceed: Gas smell');
  });
});

describe('send back to test', () => {
  it('freezes later work, leaves the payment, and makes every gate be passed again', () => {
    const oven = new Oven().upTo('signOff');
    oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'Recall' });
    expect(oven.task('production')).toMatchObject({ status: 'in_progress', attempt: 2, progress: 0 });
    expect(oven.task('accounting').status).toBe('approved');
    expect(oven.task('commissioning')).toMatchObject({ reach: 'withdrawn', handover: null });
    expect(oven.task('commissioning').attempts[0].handover.customerName).toBe('Chef');
    expect(oven.act('crating', 'crating', 'start').body.code).toBe('not_reached');
    oven.upTo('confirm');
    expect(oven.task('shipping')).toMatchObject({ status: 'pending', shipment: { deliveryStatus: 'queued' } });
    expect(oven.task('shipping').attempts[0].shipment.trackingNo).toBe('TRK1234');
  });
});

describe('delivery inspection', () => {
  it('needs a photo when damaged, and is not ok after a required No, damage inside or a wrong label', () => {
    const oven = new Oven().upTo('dispatch');
    const no = (label) => [
      { itemId: oven.task('shipping').inspectionItems.find((i) => i.label.includes(label)).id, value: 'false' }
    ];
    expect(oven.inspect('dealer', { condition: 'damaged' }).body.code).toBe('damage_needs_photo');
    expect(oven.inspect('dealer', { answers: no('Crate is upright') }).body.code).toBe('not_ok');
    expect(oven.inspect('dealer', { answers: no('Panels') }).body.code).toBe('not_ok');
    expect(oven.inspect('dealer', { scannedSerial: 'SN-2' }).body.code).toBe('wrong_oven');
    const answers = [...oven.reportAnswers('dealer'), ...no('Tilt')];
    expect(oven.inspect('dealer', { scannedSerial: ' sn-1 ', answers })).toBeNull();
    expect(oven.unit.delivery.status).toBe('verified');
  });

  it('is valid with no checklist, but one that is begun must be finished, unless it reports damage', () => {
    const oven = new Oven().upTo('dispatch');
    const answers = [{ itemId: oven.task('shipping').inspectionItems[0].id, value: 'true' }];
    expect(oven.inspect('dealer', { answers }).body.code).toBe('item_unanswered');
    const attachmentIds = [oven.photo('dealer', 'shipping')];
    expect(oven.inspect('dealer', { answers, attachmentIds, condition: 'damaged' })).toBeNull();
    const bare = new Oven().upTo('dispatch');
    expect(bare.inspect('dealer')).toBeNull();
    expect(bare.task('shipping').inspections.map(hasChecklist)).toEqual([false]);
  });

  it('is filed on the shipment that it was made on, although the oven has been shipped again since', () => {
    const oven = new Oven().upTo('dispatch');
    const answers = oven.reportAnswers('dealer');
    oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'Recall' });
    oven.upTo('confirm').edit('shipping', 'shipping', {
      shipment: { carrier: 'Second', trackingNo: 'TRK2' },
      action: { type: 'dispatch' }
    });
    expect(oven.inspect('dealer', { attempt: 1, answers })).toBeNull();
    expect(oven.task('shipping').attempts[0].inspections).toMatchObject([{ condition: 'ok' }]);
    expect([oven.unit.delivery.status, oven.task('shipping').inspections]).toEqual(['dispatched', []]);
  });

  it('holds a damaged oven, and a later ok releases nothing', () => {
    const oven = damaged();
    oven.inspect('dealer');
    expect([oven.unit.holds.length, oven.task('shipping').inspections.length]).toEqual([1, 2]);
  });

  it('accept as is: releases, and shows the installer the damage', () => {
    const oven = damaged();
    const shown = () =>
      canSeeAttachment(people.technician, oven.unit, oven.task('shipping'), oven.task('shipping').attachments[0]);
    decide(oven, 'accept');
    expect([oven.unit.holds, shown()]).toEqual([[], true]);
  });

  it('repair on site: stays held until a fresh inspection and a release', () => {
    const oven = damaged();
    decide(oven, 'repair');
    const { id } = oven.unit.holds[0];
    expect(oven.release(id).body.code).toBe('needs_reinspection');
    oven.inspect('dealer');
    expect(oven.unit.holds).toHaveLength(1);
    expect(oven.release(id)).toBeNull();
  });

  it('return to factory: goes back to test, and the dealer still sees why', () => {
    const oven = damaged();
    decide(oven, 'return');
    expect(oven.task('production').status).toBe('in_progress');
    expect(viewFile(people.dealer, oven.file).unit.damageCases[0].decision).toMatchObject({
      type: 'return',
      note: 'Decided'
    });
  });

  it('accepts and marks hidden damage reported after five business days', () => {
    const oven = new Oven().upTo('dispatch');
    oven.inspect('dealer');
    oven.now = '2027-01-14T09:00:00.000Z';
    expect(damaged(oven).unit.damageCases).toMatchObject([
      { concealed: true, late: true, tellCarrierBy: '2027-01-13' }
    ]);
  });

  it("counts the days in the factory's time zone", () => {
    const settings = { claimBusinessDays: 5, timeZone: 'America/Los_Angeles' };
    expect(claimDeadline('2027-01-07T02:00:00.000Z', settings)).toBe('2027-01-13');
  });
});

describe('what a dealer is shown', () => {
  const everythingFor = (actor, oven) =>
    JSON.stringify([
      viewFile(actor, oven.file),
      oven.events.map((event) => viewEvent(actor, '1', event)),
      oven.notices.map((notice) => addressNotice(notice, people.admin, actor, 'n', NOW))
    ]);

  it('has no amount, internal note or failed attempt', () => {
    const oven = new Oven();
    oven.act('production', 'production', 'fail', 'SECRET');
    oven.act('production', 'production', 'retest', 'SECRET');
    oven.upTo('dispatch').edit('shipping', 'shipping', { notes: 'SECRET' });
    damaged(oven).run('admin', 'releaseHold', { id: oven.unit.holds[0].id }, { note: 'SECRET' });
    oven.run('crating', 'hold', { id: 'u1' }, { reason: 'SECRET' });
    oven.run('admin', 'sendBack', { id: 'u1' }, { note: 'SECRET' });
    expect(everythingFor(people.admin, oven)).toMatch(/SECRET.*8450/);
    expect(everythingFor(people.dealer, oven)).not.toMatch(/SECRET|8450|fail/i);
  });

  it("has nothing of the last dealer's once the unit moves", () => {
    const oven = damaged();
    oven.must('admin', 'editUnit', { id: 'u1' }, { dealerId: 'd-2' });
    expect(everythingFor(people.dealer2, oven)).not.toMatch(/Receiver|photo\d|"dealer"/);
    expect(oven.inspect('dealer').status).toBe(404);
  });
});
