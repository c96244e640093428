import { CLAIM_SETTINGS, myQueue, paymentAwaited, needsAttention, unitFromFormat1, viewUnit } from '..';
import { NOW, Oven, people } from '../../test/factory';

const SETTINGS = { ...CLAIM_SETTINGS, companyName: '', timeZone: 'UTC' };
const daysOn = (days) => new Date(Date.parse(NOW) + days * 86_400_000).toISOString();
const listFor = (who, units, now = NOW) => {
  const actor = people[who] ?? who;
  const seen = units.filter((unit) => actor.role !== 'dealer' || unit.dealerId === actor.dealerId);
  return needsAttention({ instruments: [], units: seen.map((unit) => viewUnit(actor, unit)) }, actor, now, SETTINGS);
};
const ROLES = ['admin', 'production', 'crating', 'accounting', 'shipping', 'dealer', 'dealer2', 'technician'];
const told = (oven, reason, now?) =>
  ROLES.filter((who) => listFor(who, [oven.unit], now).some((row) => row.reason === reason));

const must = (oven, refusal) => {
  if (refusal) throw refusal;
  return oven;
};
const did = (oven, ...action) => must(oven, oven.act(...action));
const failed = () => did(new Oven(), 'production', 'production', 'fail', 'Burner lifts');
const stopped = () => did(new Oven().upTo('deliver'), 'technician', 'installation', 'stop', 'No gas line');
function damaged() {
  const oven = new Oven().upTo('dispatch');
  const attachmentIds = [oven.photo('dealer', 'shipping')];
  return must(oven, oven.inspect('dealer', { id: 'd1', condition: 'damaged', notes: 'Door bent', attachmentIds }));
}

it('lists nothing for an oven whose work goes well', () => {
  for (const step of ['pass', 'confirm', 'dispatch', 'deliver', 'complete', 'signOff']) {
    expect(listFor('admin', [new Oven().upTo(step).unit])).toEqual([]);
  }
});

it('lists a failed test from its Fail until its Retest', () => {
  const oven = new Oven();
  oven.now = daysOn(2);
  did(oven, 'production', 'production', 'fail', 'Burner lifts');
  expect(listFor('tester2', [oven.unit])).toMatchObject([
    { reason: 'failed', subject: 'SN-1', since: daysOn(2), detail: 'Burner lifts', place: { stage: 'production' } }
  ]);
  expect(told(oven, 'failed')).toEqual(['admin', 'production']);
  expect(told(did(oven, 'production', 'production', 'retest'), 'failed')).toEqual([]);
});

it('lists a rejected payment, whose note reaches nobody outside Accounting', () => {
  const oven = did(new Oven().upTo('confirm'), 'accounting', 'accounting', 'reject', 'Cheque bounced');
  expect(told(oven, 'payment')).toEqual(['admin', 'accounting']);
  expect(ROLES.filter((who) => JSON.stringify(viewUnit(people[who], oven.unit)).includes('bounced'))).toEqual([
    'admin',
    'accounting'
  ]);
});

it('lists an oven’s holds in one row, for admins and those whose work they stop', () => {
  const oven = new Oven().upTo('pass');
  oven.hold();
  oven.hold('production', 'h2');
  expect(told(oven, 'held')).toEqual(['admin', 'crating']);
  expect(listFor('admin', [oven.unit])).toMatchObject([{ detail: 'Smells of gas', others: 1 }]);
  oven.release();
  oven.release('h2');
  expect(told(oven, 'held')).toEqual([]);
});

it('lists damage until it is decided, and its hold only where the damage is not listed', () => {
  const oven = damaged();
  expect([told(oven, 'damage'), told(oven, 'held')]).toEqual([['admin', 'shipping', 'dealer'], ['technician']]);
  oven.must('admin', 'decideDamage', { id: 'd1' }, { decision: 'repair', note: 'New door' });
  expect([told(oven, 'damage'), told(oven, 'held')]).toEqual([[], ['admin', 'technician']]);
});

it('counts down to the carrier’s deadline, and puts it first as it nears', () => {
  const oven = damaged();
  const rows = (days) => listFor('shipping', [oven.unit], daysOn(days)).map((row) => `${row.reason} ${row.daysLeft}`);
  expect(rows(0)).toEqual(['damage undefined', 'carrier 7']);
  expect(rows(7)).toEqual(['carrier 0', 'damage undefined']);
  expect(rows(30)).toEqual(['damage undefined', 'carrier -23']);
  oven.must('admin', 'decideDamage', { id: 'd1' }, { decision: 'accept', note: 'Fine' });
  expect([rows(14), rows(15)]).toEqual([['carrier -7'], []]);
  oven.must('shipping', 'recordClaim', { id: 'd1' }, { carrierToldOn: '2027-01-06' });
  expect(rows(1)).toEqual([]);
});

it('lists a stopped job for its own technician, until it is resumed or sent back', () => {
  const oven = stopped();
  expect(told(oven, 'stopped')).toEqual(['admin', 'technician']);
  expect(listFor({ ...people.technician, id: 'another' }, [oven.unit])).toEqual([]);
  expect(told(did(oven, 'technician', 'installation', 'resume'), 'stopped')).toEqual([]);
  const returned = stopped();
  returned.must('admin', 'sendBack', { id: 'u1' }, { note: 'Wrong fuel' });
  expect(told(returned, 'stopped')).toEqual([]);
});

it('lists a job as unsigned after a day, or at once if nobody would sign', () => {
  const oven = new Oven().upTo('complete');
  expect([told(oven, 'unsigned'), told(oven, 'unsigned', daysOn(2))]).toEqual([[], ['admin', 'technician']]);
  did(oven, 'technician', 'installation', 'unsigned', 'Chef away');
  expect(listFor('admin', [oven.unit])).toMatchObject([{ reason: 'unsigned', detail: 'Chef away' }]);
  expect(told(must(oven, oven.sign('installation')), 'unsigned', daysOn(2))).toEqual([]);
});

it('keeps an open item listed after sign-off, until it is closed', () => {
  const oven = new Oven().upTo('complete');
  oven.must('technician', 'addOpenItem', { id: 'u1' }, { id: 'o1', text: 'Rack missing' });
  must(oven, oven.fill('technician', 'commissioning') ?? oven.sign('commissioning'));
  expect(told(oven, 'returnVisit', daysOn(90))).toEqual(['admin', 'technician']);
  oven.must('technician', 'closeOpenItem', { id: 'u1', itemId: 'o1' }, { note: 'Fitted' });
  expect(told(oven, 'returnVisit')).toEqual([]);
});

it('puts the gravest reason first, and within it the longest wait', () => {
  const earlier = new Oven();
  earlier.now = daysOn(-3);
  did(earlier, 'production', 'production', 'fail', 'Older');
  const details = listFor('admin', [failed().unit, earlier.unit, stopped().unit]).map(({ detail }) => detail);
  expect(details).toEqual(['No gas line', 'Older', 'Burner lifts']);
});

it('lists what 1.0.0 stored', () => {
  const { unit, tasks } = stopped().file;
  const { stalledAt, stallReason, ...installation } = unit.stages.installation;
  const upgraded = unitFromFormat1({ ...unit, stages: { ...unit.stages, installation } }, Object.values(tasks));
  expect(listFor('admin', [upgraded])).toMatchObject([{ reason: 'stopped', since: stalledAt, detail: stallReason }]);
});

it('has an oven in My queue once', () => {
  const stagesIn = (who, oven) => myQueue([oven.unit], people[who]).map(({ stage }) => stage);
  expect(stagesIn('admin', new Oven().upTo('confirm'))).toEqual(['accounting']);
  const job = new Oven().upTo('complete');
  expect(stagesIn('technician', job)).toEqual(['installation']);
  job.fill('technician', 'commissioning');
  expect(stagesIn('technician', job)).toEqual(['commissioning']);
});

it('puts an oven that can leave ahead of an older one on the road, and says which waits for its payment', () => {
  const onTheRoad = new Oven().upTo('dispatch');
  const crated = Object.assign(new Oven(), { now: '2027-01-08T09:00:00.000Z' }).upTo('confirm');
  const queue = myQueue([onTheRoad.unit, crated.unit], people.shipping);
  expect(queue.map(({ unit, stage }) => [unit, paymentAwaited(people.shipping, unit, stage)])).toEqual([
    [crated.unit, 'pending'],
    [onTheRoad.unit, null]
  ]);
  expect(paymentAwaited(people.dealer, crated.unit, 'shipping')).toBeNull();
});

it('tells admins and testers of a calibration that is due soon', () => {
  const instruments = [
    { id: 'i1', tag: 'T-1', name: 'Hipot', dueOn: '2027-01-16' },
    { id: 'i2', tag: 'T-2', name: 'Hipot', dueOn: '2027-06-01' }
  ];
  const rowsFor = (who) => needsAttention({ instruments, units: [] }, people[who], NOW, SETTINGS);
  expect(ROLES.filter((who) => rowsFor(who).length)).toEqual(['admin', 'production']);
  expect(rowsFor('admin')).toMatchObject([{ subject: 'T-1', daysLeft: 10, place: { instrumentId: 'i1' } }]);
});

it('lists a recall once, with all its ovens, for those whose work it stops, and any other hold apart', () => {
  const ovens = [new Oven(), new Oven().upTo('pass'), new Oven().upTo('pass')];
  for (const oven of ovens) oven.must('admin', 'hold', { id: 'u1' }, { reason: 'Bad valves', groupId: 'lot-4' });
  ovens[0].must('admin', 'hold', { id: 'u1' }, { reason: 'Scratched' });
  const units = ovens.map(({ unit }) => unit);
  const recall = { reason: 'recall', ovens: 3, detail: 'Bad valves', place: { recallId: 'lot-4' } };
  expect(listFor('admin', units)).toMatchObject([recall, { reason: 'held', detail: 'Scratched', others: 0 }]);
  expect(listFor('crating', units)).toMatchObject([recall]);
  expect([listFor('technician', units), listFor('dealer', units)]).toEqual([[], []]);
});

it('lists a recall for the tester who began it, though its ovens have left Production', () => {
  const oven = new Oven().upTo('pass');
  oven.must('production', 'hold', { id: 'u1' }, { reason: 'Bad valves', groupId: 'lot-4' });
  expect(listFor('production', [oven.unit])).toMatchObject([{ reason: 'recall', ovens: 1 }]);
  expect(listFor('tester2', [oven.unit])).toEqual([]);
});
