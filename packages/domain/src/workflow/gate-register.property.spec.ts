import { createInstrument, editInstrument, reviseTemplate, STAGES } from '..';
import { NOW, Oven, people } from '../../test/factory';
import { dice } from '../../test/random';

const HOUR = 3_600_000;
const ZONES = { UTC: 0, 'Asia/Tokyo': 9, 'Pacific/Honolulu': -10 };
const TAGS = ['T-1', 'T-17', 'Fluke 87'];
const items = [{ key: 'tools', label: 'Tools', kind: 'text', required: true, use: 'instruments' }];
const templates = STAGES.map((stage) => reviseTemplate(undefined, { stage }, { items }, NOW));
const at = (hours) => new Date(Date.parse(NOW) + hours * HOUR).toISOString();

/** Each gate, with the steps that lead up to it. */
const GATES = {
  production: (oven, times) => oven.edit('admin', 'production', { ...times, action: { type: 'pass' } }),
  crating: (oven, times) => oven.edit('admin', 'crating', { ...times, action: { type: 'confirm' } }),
  shipping: (oven, times) => {
    const shipment = { carrier: 'Freight', trackingNo: 'TRK1' };
    return oven.edit('admin', 'shipping', { ...times, shipment, action: { type: 'dispatch' } });
  },
  installation: (oven, times) => oven.edit('admin', 'installation', { ...times, action: { type: 'complete' } }),
  commissioning: (oven, times) => oven.sign('commissioning', times)
};

function ovenAt(stage) {
  const oven = new Oven({}, templates);
  for (const earlier of STAGES.slice(0, STAGES.indexOf(stage))) {
    oven.fill('admin', earlier);
    const payment = { invoiceNo: 'I-1', amount: '10', currency: 'USD' };
    if (earlier === 'accounting') oven.edit('admin', earlier, { payment, action: { type: 'verify' } });
    else GATES[earlier](oven, {});
    if (earlier === 'shipping') oven.act('admin', 'shipping', 'deliver');
  }
  return oven;
}

/** Random changes to the register over ten days. Gives them as a plain list too, for the second statement of the rule. */
function keepRegister(oven, { below, chance, pick }) {
  const log = [];
  for (let hour = below(60); hour < 240; hour += 1 + below(50)) {
    const keeper = { actor: people.admin, now: at(hour), instruments: oven.instruments };
    const change = { tag: pick(TAGS), dueOn: at(24 * below(14)).slice(0, 10), retired: false };
    const known = oven.instruments.find(({ tag }) => tag === change.tag);
    change.retired = known !== undefined && chance(20);
    const saved = known
      ? editInstrument(known, change, keeper)
      : createInstrument({ ...change, name: 'Meter' }, `i${hour}`, keeper);
    oven.instruments = [...oven.instruments.filter((other) => other !== known), saved];
    log.push({ ...change, hour });
  }
  return log;
}

/** The rule stated a second time, on purpose, from the true hour of the test. */
function isStopped(log, tags, stage, hour, zone) {
  if (!log.some((change) => change.hour <= hour)) return false;
  const day = at(hour + ZONES[zone]).slice(0, 10);
  return tags.some((tag) => {
    const changes = log.filter((change) => change.tag === tag);
    const stood = changes.findLast((change) => change.hour <= hour) ?? changes[0];
    if (!stood) return stage !== 'installation' && stage !== 'commissioning';
    return stood.retired || stood.dueOn < day;
  });
}

it('stops exactly the verdicts whose instruments were not in date, however late they sync and whatever the clock said', () => {
  const outcomes = { passed: 0, stopped: 0 };
  const files = Object.fromEntries(Object.keys(GATES).map((stage) => [stage, ovenAt(stage).file]));
  for (let seed = 1; seed <= 3000; seed++) {
    const random = dice(seed);
    const [stage, zone] = [random.pick(Object.keys(GATES)), random.pick(Object.keys(ZONES))];
    const oven = Object.assign(new Oven({}, templates), { file: files[stage], timeZone: zone });
    const tags = [random.pick(TAGS), ...(random.chance(30) ? [random.pick([...TAGS, 'banana', 'Fluke'])] : [])];
    oven.answer('admin', stage, 'Tools', tags.map((tag) => (random.chance(50) ? tag.toLowerCase() : tag)).join(', '));
    const log = keepRegister(oven, random);
    const hour = random.below(240);
    oven.now = at(240 + random.below(100));

    const doneAt = at(hour + random.pick([0, 0, -72, -9000, 500]));
    const refusal = GATES[stage](oven, { doneAt, reckonedAt: at(hour) });
    const stopped = Boolean(refusal?.body.code.startsWith('instrument_'));
    if (refusal && !stopped) throw refusal;
    expect([seed, stopped]).toEqual([seed, isStopped(log, tags, stage, hour, zone)]);
    outcomes[stopped ? 'stopped' : 'passed']++;
  }
  expect(Math.min(outcomes.passed, outcomes.stopped)).toBeGreaterThan(500);
});
