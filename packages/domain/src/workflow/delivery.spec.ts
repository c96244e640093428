import {
  addAmounts,
  addressNotice,
  canSeeAttachment,
  CLAIM_SETTINGS,
  currentCases,
  isHeld,
  needsAttention,
  stateOf,
  taskFromFormat1,
  unitFromFormat1,
  viewFile,
  viewUnit
} from '..';
import { NOW, Oven, people } from '../../test/factory';

/** In January 2027. The 4th is a Monday. */
const at = (day, time = '09:00') => `2027-01-${String(day).padStart(2, '0')}T${time}:00.000Z`;

/** Dispatched on Wednesday the 6th. */
function dispatched(now = at(11)) {
  const oven = new Oven().upTo('dispatch');
  return Object.assign(oven, { now, notices: [] });
}

function damage(oven, body = {}, who = 'dealer') {
  const attachmentIds = [oven.photo(who, 'shipping')];
  expect(oven.inspect(who, { id: 'case', condition: 'damaged', attachmentIds, ...body })).toBeNull();
  return oven.unit.damageCases.at(-1);
}

const markDelivered = (oven, body = {}) => oven.edit('shipping', 'shipping', { action: { type: 'deliver' }, ...body });
const decide = (oven, decision, id = 'case') => oven.must('admin', 'decideDamage', { id }, { decision, note: 'Do it' });
const claim = (oven, body, who = 'shipping') => oven.run(who, 'recordClaim', { id: 'case' }, body);
const inbox = (oven, who) =>
  oven.notices.flatMap((notice) => addressNotice(notice, { id: '' }, people[who], 'n', NOW) ?? []);
const codes = (oven, who) => inbox(oven, who).map(({ code }) => code);

function answersWithNo(oven, label) {
  const { id } = oven.task('shipping').inspectionItems.find((item) => item.label.includes(label));
  return [...oven.reportAnswers('dealer'), { itemId: id, value: 'false' }];
}

describe('the delivery day', () => {
  it('is that of a report made offline before Mark delivered', () => {
    const oven = dispatched(at(13));
    markDelivered(oven);
    expect(damage(oven, { doneAt: at(11) })).toMatchObject({ deliveredOn: '2027-01-11', tellCarrierBy: '2027-01-18' });
    expect(oven.unit.delivery.deliveredAt).toBe(at(11));
  });

  it('moves forward, with the deadlines, when an earlier Mark delivered arrives after the report', () => {
    const oven = dispatched(at(19));
    expect(damage(oven).late).toBe(false);
    expect(markDelivered(oven, { doneAt: at(11) })).toBeNull();
    expect(oven.unit.damageCases).toMatchObject([{ tellCarrierBy: '2027-01-18', late: true }]);
    expect([oven.task('shipping').inspections[0].late, oven.unit.delivery.status]).toEqual([true, 'verified']);
    expect(markDelivered(oven).body.code).toBe('task_approved');
  });

  it('can be stated, and one that cannot be is refused in an OK report and left out of damage', () => {
    const oven = dispatched(at(13));
    expect(oven.inspect('dealer', { deliveredOn: '2027-01-05' }).body.code).toBe('before_dispatch');
    expect(oven.inspect('dealer', { deliveredOn: '2027-02-01' }).body.code).toBe('day_in_future');
    expect(damage(oven, { deliveredOn: '2020-01-01' }).deliveredOn).toBe('2027-01-13');
    oven.inspect('dealer', { deliveredOn: '2027-01-08' });
    expect(oven.unit.damageCases[0].tellCarrierBy).toBe('2027-01-15');
    expect(oven.task('shipping').shipment.deliveredOn).toBe('2027-01-08');
  });
});

describe('a late report', () => {
  it('is one that was made late, not one that was synced late', () => {
    const oven = dispatched();
    markDelivered(oven);
    oven.now = at(25);
    expect(damage(oven, { doneAt: at(12) }).late).toBe(false);
    expect(damage(oven, { id: 'second', doneAt: at(19) }).late).toBe(true);
  });

  it.each(['1980-01-01T00:00:00.000Z', '2031-05-05T00:00:00.000Z'])('is not made by a clock that says %s', (doneAt) => {
    const oven = dispatched();
    markDelivered(oven, { doneAt });
    expect(damage(oven, { doneAt })).toMatchObject({ late: false, doneAt: at(11), tellCarrierBy: '2027-01-18' });
    expect(oven.events.find(({ code }) => code === 'deliver')).toMatchObject({
      doneAt: at(11),
      params: { deviceTime: doneAt }
    });
  });
});

it('dates a photo by when it was taken', () => {
  const oven = dispatched(at(11, '09:06'));
  oven.photo('dealer', 'shipping', { doneAt: at(11, '09:06'), reckonedAt: at(11, '09:04') });
  expect(oven.task('shipping').attachments.at(-1).doneAt).toBe(at(11, '09:04'));
});

describe('what a report is', () => {
  it.each([{ kind: 'arrival' }, {}])('is damage on arrival although Shipping’s OK synced first: %j', (said) => {
    const oven = dispatched(at(11, '09:00'));
    oven.inspect('shipping');
    oven.now = at(12);
    expect(damage(oven, { ...said, doneAt: at(11, '09:30') })).toMatchObject({ kind: 'arrival', concealed: false });
  });

  it('has its crate opened if the damage was hidden', () => {
    const oven = dispatched();
    expect(damage(oven, { kind: 'hidden', crateOpened: false }).concealed).toBe(true);
    expect(oven.task('shipping').inspections[0].crateOpened).toBe(true);
  });

  it('is the check after a repair only if it was meant as that, and then tells the admin and, on release, the dealer', () => {
    const oven = dispatched();
    const { holdId } = damage(oven);
    decide(oven, 'repair');
    oven.inspect('shipping', { kind: 'arrival' });
    expect(oven.release(holdId).body.code).toBe('needs_reinspection');
    oven.inspect('dealer');
    expect(oven.task('shipping').inspections.at(-1).kind).toBe('after_repair');
    expect(codes(oven, 'admin')).toContain('reinspected');
    expect(viewUnit(people.dealer, oven.unit)).toMatchObject({ held: true, damageCases: [{ releasedAt: null }] });
    expect(oven.release(holdId)).toBeNull();
    expect(inbox(oven, 'dealer').at(-1)).toMatchObject({ code: 'cleared', detail: null });
    expect(isHeld(viewUnit(people.dealer, oven.unit))).toBe(false);
  });
});

describe('a No in an OK report', () => {
  it('holds an oven whose fuel does not match the order, with nothing to claim', () => {
    const oven = dispatched();
    expect(oven.inspect('dealer', { id: 'case', answers: answersWithNo(oven, 'Fuel and voltage') })).toBeNull();
    expect(oven.unit.holds).toMatchObject([{ reason: expect.stringMatching(/^Not as ordered.*Fuel and voltage/) }]);
    expect(codes(oven, 'admin')).toContain('not_as_ordered');
    expect(claim(oven, { claimReference: 'X' }).body.code).toBe('nothing_to_claim');
  });

  it('holds it even when the report is refused', () => {
    const oven = dispatched();
    const answers = answersWithNo(oven, 'Fuel and voltage');
    oven.must('admin', 'editUnit', { id: 'u1' }, { dealerId: 'D-2' });
    expect(oven.inspect('dealer', { answers }).status).toBe(404);
    expect(oven.unit.holds).toHaveLength(1);
  });

  it('otherwise reaches Shipping and admins', () => {
    const oven = dispatched();
    oven.inspect('dealer', { answers: answersWithNo(oven, 'Loose parts') });
    expect(oven.unit.holds).toEqual([]);
    expect(inbox(oven, 'shipping')).toMatchObject([{ code: 'answered_no', detail: expect.stringContaining('Loose') }]);
  });
});

it('says that the label was wrong in the hold, the case and the notice', () => {
  const oven = dispatched();
  expect(damage(oven, { scannedSerial: 'SN-9' }).wrongSerial).toBe('SN-9');
  expect(oven.unit.holds[0].reason).toBe('Wrong oven. The label scanned says SN-9');
  expect(codes(oven, 'admin')).toEqual(['wrong_oven']);
});

describe('a refusal', () => {
  it('is no delivery, until the factory has decided and the oven comes again', () => {
    const oven = dispatched();
    damage(oven, { refused: true });
    expect(oven.unit.holds[0].reason).toBe('Delivery refused');
    expect([stateOf(oven.unit, 'shipping'), oven.unit.delivery.deliveredAt]).toEqual(['refused', null]);
    expect([oven.task('installation').reach, codes(oven, 'technician')]).toEqual(['ahead', []]);
    expect(codes(oven, 'admin')).toEqual(['delivery_refused']);
    expect(markDelivered(oven).body.code).toBe('delivery_refused');
    decide(oven, 'accept');
    expect(markDelivered(oven)).toBeNull();
    expect([stateOf(oven.unit, 'shipping'), oven.task('installation').reach]).toEqual([
      'awaiting_inspection',
      'reached'
    ]);
  });

  it('takes back a Mark delivered that synced before it', () => {
    const oven = dispatched();
    markDelivered(oven);
    damage(oven, { refused: true });
    expect([stateOf(oven.unit, 'shipping'), oven.task('installation').reach]).toEqual(['refused', 'ahead']);
  });
});

it('tells the dealer of damage that Shipping filed, and shows them its photos', () => {
  const oven = dispatched();
  const { attachmentIds } = damage(oven, {}, 'shipping');
  expect(codes(oven, 'dealer')).toEqual(['damaged']);
  expect(viewFile(people.dealer, oven.file).tasks.shipping.attachments.map(({ id }) => id)).toEqual(attachmentIds);
});

it('makes history of a returned oven’s cases, with their own carrier, and ends a repair’s hold', () => {
  const oven = dispatched();
  damage(oven);
  decide(oven, 'repair');
  damage(oven, { id: 'worse' });
  decide(oven, 'return', 'worse');
  oven.upTo('confirm');
  expect(currentCases(oven.unit)).toHaveLength(2);
  const shipment = { carrier: 'Second', trackingNo: 'TRK2' };
  expect(oven.edit('shipping', 'shipping', { shipment, action: { type: 'dispatch' } })).toBeNull();
  expect(currentCases(oven.unit)).toEqual([]);
  expect(oven.unit.damageCases.map(({ carrier }) => carrier)).toEqual(['Freight Co', 'Freight Co']);
});

it('keeps the hold of a case that nobody has decided when the oven is sent back', () => {
  const oven = dispatched();
  damage(oven);
  oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'Recall' });
  expect(oven.unit.holds).toHaveLength(1);
});

it('shows the next dealer that an oven is held, and does not take their OK as the check after its repair', () => {
  const oven = dispatched();
  const { holdId } = damage(oven);
  decide(oven, 'repair');
  oven.must('admin', 'editUnit', { id: 'u1' }, { dealerId: 'D-2' });
  expect(viewUnit(people.dealer2, oven.unit)).toMatchObject({ held: true, holds: [], damageCases: [] });
  oven.inspect('dealer2');
  oven.inspect('dealer2', { kind: 'after_repair' });
  expect(oven.release(holdId).body.code).toBe('needs_reinspection');
});

describe('a claim', () => {
  const SUM = { amount: '1234.5', currency: 'USD' };
  const withCase = () => {
    const oven = dispatched();
    damage(oven);
    return oven;
  };

  it.each([
    [{ carrierToldOn: '2031-05-05' }, 'carrierToldOn', 'day_in_future'],
    [{ carrierToldOn: '2020-01-01' }, 'carrierToldOn', 'before_dispatch'],
    [{ amount: '5' }, 'currency', 'required'],
    [{ amount: '5', currency: 'ZZZ' }, 'currency', 'unknown_currency'],
    [{ filedOn: '2027-01-11' }, 'amount', 'required'],
    [{ ...SUM, deniedOn: '2027-01-11' }, 'filedOn', 'required'],
    [{ ...SUM, filedOn: '2027-01-11', paidOn: '2027-01-11' }, 'recovered', 'required'],
    [{ ...SUM, filedOn: '2027-01-11', acknowledgedOn: '2027-01-08' }, 'acknowledgedOn', 'before_filing']
  ])('refuses %j', (body, field, code) => {
    expect(claim(withCase(), body).body.issues).toMatchObject([{ field, code }]);
  });

  it('lets a dealer record the first call, and no sum or later step', () => {
    const oven = withCase();
    claim(oven, { ...SUM, filedOn: '2027-01-11' });
    expect(claim(oven, { carrierToldOn: '2027-01-11' }, 'dealer')).toBeNull();
    for (const body of [{ amount: '1', was: { amount: '1234.5' } }, { droppedOn: '2027-01-11' }]) {
      expect(claim(oven, body, 'dealer').status).toBe(403);
    }
  });

  it('takes a correction from a form that showed the sum with its cents, but not from one that showed another', () => {
    const oven = withCase();
    claim(oven, { amount: '8450', currency: 'USD' });
    expect(claim(oven, { amount: '9000.5', was: { amount: '8450.00' } })).toBeNull();
    expect(claim(oven, { amount: '70', was: { amount: '9000.05' } }).status).toBe(409);
    expect(oven.unit.damageCases[0].amount).toBe('9000.5');
  });

  it('never puts one person’s amount beside another’s currency', () => {
    const oven = withCase();
    claim(oven, { ...SUM, currency: 'MXN' }, 'admin');
    const refusal = claim(oven, { amount: '1234.5', currency: 'USD', filedOn: '2027-01-11', was: {} });
    expect([refusal.status, oven.unit.damageCases[0].filedOn]).toEqual([409, null]);
  });

  it('keeps its invoice from dealers and other staff, also if a report or a hold names it', () => {
    const oven = withCase();
    const id = oven.photo('shipping', 'shipping', { purpose: 'claim', inspectionId: 'case' });
    oven.must('shipping', 'hold', { id: 'u1' }, { reason: 'See the quote', attachmentIds: [id] });
    expect(oven.inspect('shipping', { condition: 'damaged', attachmentIds: [id] }).body.code).toBe('unknown_photo');
    const invoice = oven.task('shipping').attachments.at(-1);
    const readers = Object.keys(people).filter((who) =>
      canSeeAttachment(people[who], oven.unit, oven.task('shipping'), invoice)
    );
    expect(readers).toEqual(['admin', 'shipping']);
    decide(oven, 'return');
    expect(oven.run('shipping', 'detach', { id }, {})).toBeNull();
    expect(JSON.stringify(oven.task('shipping'))).not.toContain(`"${id}"`);
  });

  it('needs attention before each deadline, by the periods in the settings, until it is closed', () => {
    const oven = withCase();
    decide(oven, 'accept');
    const due = (day, who = 'shipping', periods = {}) =>
      needsAttention({ units: [viewUnit(people[who], oven.unit)], instruments: [] }, people[who], `${day}T09:00:00Z`, {
        ...CLAIM_SETTINGS,
        ...periods,
        timeZone: 'UTC'
      }).map(({ reason, dueOn }) => `${reason} ${dueOn}`);
    expect([due('2027-06-01'), due('2027-09-20'), due('2027-09-20', 'dealer')]).toEqual([
      [],
      ['claimToFile 2027-10-11'],
      []
    ]);
    expect(due('2027-06-01', 'admin', { claimFilingMonths: 6 })).toEqual(['claimToFile 2027-07-11']);
    claim(oven, { ...SUM, filedOn: '2027-01-11' });
    expect(due('2027-02-05')).toEqual(['claimUnacknowledged 2027-02-10']);
    claim(oven, { acknowledgedOn: '2027-01-11' });
    expect(due('2027-05-20')).toEqual(['claimUnanswered 2027-05-11']);
    claim(oven, { deniedOn: '2027-01-11' });
    expect(due('2027-05-20')).toEqual([]);
  });

  it('keeps a signed-off oven on the phones while it is open', () => {
    const oven = new Oven().upTo('signOff');
    damage(oven);
    decide(oven, 'accept');
    expect(oven.unit.finishedAt).toBeNull();
    claim(oven, { droppedOn: '2027-01-06' });
    expect(oven.unit.finishedAt).toBe(NOW);
  });

  it('adds sums exactly', () => {
    expect([addAmounts('0.1', '0.2'), addAmounts('99999999999.99', '1'), addAmounts('5', '7')]).toEqual([
      '0.3',
      '100000000000.99',
      '12'
    ]);
  });
});

it('gives a case and a checklist of 1.0.0 what they lack', () => {
  const oven = dispatched();
  damage(oven, { scannedSerial: 'SN-9' }, 'shipping');
  decide(oven, 'accept');
  const today = oven.unit.damageCases[0];
  const { kind, damaged, attempt, carrier, dispatchedOn, deliveredOn, wrongSerial, releasedAt, filedOn, ...old } =
    today;
  const task = oven.task('shipping');
  const oldTask = {
    ...task,
    attachments: task.attachments.map((photo) => ({ ...photo, dealerId: null })),
    inspections: task.inspections.map(({ kind: _kind, ...report }) => report),
    inspectionItems: task.inspectionItems.map(({ use, ...item }) => (use === 'damage' ? { ...item, use } : item))
  };
  expect(unitFromFormat1({ ...oven.unit, damageCases: [old] }, [oldTask]).damageCases).toEqual([today]);
  const { attachments, inspections, inspectionItems } = task;
  expect(taskFromFormat1(oldTask)).toMatchObject({ attachments, inspections, inspectionItems });
});

describe('a mistyped carrier or tracking number', () => {
  const mistyped = { carrier: 'Freight Co', trackingNo: 'TRK1234' };
  const right = { carrier: 'Freight Co', trackingNo: 'TRK1243' };
  const correct = (oven, who = 'admin', body = {}) =>
    oven.run(who, 'correctFreight', { id: 'u1~shipping' }, { mistyped, ...right, note: 'Digits swapped', ...body });

  test('is corrected after delivery by an admin alone, on the shipment and its claim, and on record', () => {
    const oven = dispatched();
    damage(oven);
    expect(correct(oven, 'shipping').status).toBe(403);
    expect(correct(oven, 'admin', { note: '' }).status).toBe(422);
    expect(correct(oven, 'admin', { trackingNo: '' }).status).toBe(422);
    expect(correct(oven, 'admin', { mistyped: undefined }).status).toBe(422);
    expect(correct(oven, 'admin', mistyped).body.code).toBe('freight_unchanged');
    expect(correct(oven)).toBeNull();
    expect(oven.unit).toMatchObject({ delivery: right, damageCases: [right] });
    expect(oven.task('shipping')).toMatchObject({ status: 'approved', shipment: right });
    expect(oven.events.at(-1)).toMatchObject({
      params: { from: 'Freight Co TRK1234', to: 'Freight Co TRK1243' },
      detail: 'Digits swapped'
    });
    expect(correct(oven, 'admin', { trackingNo: 'TRK9999' }).body.code).toBe('freight_changed');
  });

  test('is corrected on the claim of an oven that has been sent back since', () => {
    const oven = dispatched();
    damage(oven);
    oven.must('admin', 'decideDamage', { id: 'case' }, { decision: 'return', note: 'Bent frame' });
    expect(correct(oven, 'admin', { attempt: 1 })).toBeNull();
    expect(oven.unit.damageCases).toMatchObject([right]);
    expect(oven.task('shipping').attempts).toMatchObject([{ shipment: right }]);
  });

  test('is corrected for the truck that an oven was refused from, and not for its next one', () => {
    const oven = dispatched();
    damage(oven, { refused: true });
    expect(oven.edit('shipping', 'shipping', { shipment: { trackingNo: 'NEXT1' } })).toBeNull();
    expect(correct(oven)).toBeNull();
    expect(oven.unit).toMatchObject({ delivery: { trackingNo: 'NEXT1' }, damageCases: [right] });
  });
});
