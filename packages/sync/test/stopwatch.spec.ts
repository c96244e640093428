import { dice } from '../../domain/test/random';
import { Stopwatch } from '../src';

const [SECOND, HOUR] = [1_000, 3_600_000];

/** A device whose clock begins three hours slow. */
function device() {
  const time = { real: Date.parse('2027-01-06T09:00:00Z'), steady: 0, wrongBy: -3 * HOUR };
  const stored = new Map();
  const storage = {
    getMany: async (keys) => keys.map((key) => stored.get(key) ?? null),
    setMany: async (entries) => entries.forEach(([key, value]) => stored.set(key, value))
  };
  const open = () => new Stopwatch({ steady: () => time.steady, wall: () => time.real + time.wrongBy }, storage);
  const phone = {
    time,
    watch: open(),
    contact: () => phone.watch.hear(time.real),
    sleep(ms) {
      phone.watch.loseStep();
      time.real += ms;
    },
    run(ms) {
      time.real += ms;
      time.steady += ms;
    },
    async restart(closedMs) {
      await phone.watch.save();
      time.real += closedMs;
      time.steady = 0;
      phone.watch = open();
      await phone.watch.load();
    }
  };
  phone.contact();
  return phone;
}

it.each([4 * HOUR, -4 * HOUR])('is not moved by a clock set by %d ms, before or after a restart', async (ms) => {
  const phone = device();
  const start = phone.watch.start();
  expect(start).toEqual({ startedAt: '2027-01-06T09:00:00.000Z', uncertain: false });
  phone.run(10 * SECOND);
  phone.time.wrongBy += ms;
  phone.run(10 * SECOND);
  expect(phone.watch.secondsSince(start)).toBe(20);
  await phone.restart(0);
  phone.run(10 * SECOND);
  expect(phone.watch.secondsSince(start)).toBe(30);
  phone.contact();
  expect(phone.watch.secondsSince(start)).toBe(30);
});

it('adds the time spent closed or asleep at the next contact', async () => {
  const phone = device();
  const start = phone.watch.start();
  await phone.restart(HOUR);
  phone.sleep(HOUR);
  phone.run(5 * SECOND);
  expect([phone.watch.secondsSince(start), phone.watch.isOwedTime(start)]).toEqual([5, true]);
  phone.contact();
  expect([phone.watch.secondsSince(start), phone.watch.isOwedTime(start)]).toEqual([7205, false]);
});

it('does not credit the night before to a step started with no signal', async () => {
  const phone = device();
  await phone.restart(12 * HOUR);
  const start = phone.watch.start();
  phone.run(60 * SECOND);
  await phone.restart(0);
  expect(phone.watch.secondsSince(start)).toBe(60);
  phone.contact();
  expect(phone.watch.secondsSince(start)).toBe(60);
});

it.each([4 * HOUR, 12 * HOUR, 30 * HOUR])(
  'does not credit the night before to a step started on a clock set back by %d ms',
  async (ms) => {
    const phone = device();
    await phone.restart(12 * HOUR);
    phone.time.wrongBy -= ms;
    const start = phone.watch.start();
    phone.run(31 * SECOND);
    await phone.restart(0);
    phone.contact();
    expect(phone.watch.secondsSince(start)).toBe(31);
    await phone.restart(HOUR);
    phone.contact();
    expect(phone.watch.secondsSince(start)).toBe(3631);
  }
);

it('runs several timers at once, a colleague’s among them', () => {
  const phone = device();
  const first = phone.watch.start();
  phone.run(30 * SECOND);
  const second = phone.watch.start();
  phone.run(15 * SECOND);
  expect(
    [first, second, { startedAt: '2027-01-06T08:59:00.000Z' }].map((start) => phone.watch.secondsSince(start))
  ).toEqual([45, 15, 105]);
});

it('gains nothing from a clock that is set back to hide a sleep, and put right after the start', () => {
  const [phone, colleague] = [device(), device()];
  for (const each of [phone, colleague]) each.sleep(12 * HOUR);
  phone.time.wrongBy -= 12 * HOUR;
  const start = phone.watch.start();
  phone.time.wrongBy += 12 * HOUR;
  for (const each of [phone, colleague]) {
    each.run(31 * SECOND);
    each.contact();
    each.watch.adopt(start);
    each.run(10 * SECOND);
  }
  expect([phone.watch.secondsSince(start), colleague.watch.secondsSince(start)]).toEqual([41, 10]);
});

it('says what a start with no signal means on each device, also after a restart', async () => {
  const [phone, colleague] = [device(), device()];
  expect(phone.watch.uncertaintyOf(phone.watch.start())).toBeNull();
  phone.sleep(HOUR);
  const start = phone.watch.start();
  expect(phone.watch.uncertaintyOf(start)).toBe('undated');
  for (const each of [phone, colleague]) {
    each.contact();
    each.watch.adopt(start);
    await each.restart(0);
  }
  expect([phone, colleague].map(({ watch }) => watch.uncertaintyOf(start))).toEqual(['dated', 'adopted']);
});

it('never shows more than has passed, nor less than the app ran through, whatever is done to the clock', async () => {
  for (let seed = 1; seed <= 500; seed++) {
    const { pick } = dice(seed);
    const phone = device();
    const timers = [];
    const span = () => pick([SECOND, 60 * SECOND, HOUR, 4 * HOUR]);
    const steps = [
      () => phone.contact(),
      () => phone.sleep(span()),
      () => phone.restart(span()),
      () => (phone.time.wrongBy += span() * pick([1, -1])),
      () => timers.push({ start: phone.watch.start(), at: phone.time.real, ran: 0 })
    ];
    for (let step = 0; step < 20; step++) {
      await pick(steps)();
      phone.run(SECOND);
      for (const timer of timers) {
        const shown = phone.watch.secondsSince(timer.start);
        expect([seed, shown >= ++timer.ran, shown * SECOND <= phone.time.real - timer.at]).toEqual([seed, true, true]);
      }
    }
  }
});
