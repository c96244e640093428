import { reasonKeyOf } from '../src';
import { factory } from './phone';

const TASK = 'u1~production';
const KEY = reasonKeyOf(TASK, 'fail');

async function bench() {
  const world = await factory();
  const tester = await world.phone('production');
  await tester.engine.openUnit('u1');
  await tester.engine.reasons.open(KEY, 'fail', [TASK]);
  const type = (reason) => tester.engine.drafts.set(KEY, { values: { reason }, opened: {} });
  const close = () => tester.engine.reasons.close(KEY);
  const pass = async (phone) => {
    await phone.fill('production');
    await phone.thenSync(phone.act('production', 'pass'));
  };
  const left = () => ({
    unapplied: tester.unapplied.map(({ edit }) => edit.command.body.action.reason),
    holds: world.server.store.get('unit', 'u1').holds.map(({ news }) => news.reason),
    drafts: tester.engine.drafts.keys('').length
  });
  return { ...world, tester, type, close, pass, left };
}

it('keeps a Fail’s reason that a colleague’s Pass overtook, through a restart, and holds the oven once', async () => {
  const { tester, admin, type, pass, left } = await bench();
  await type('Smell of gas');
  await pass(admin);
  for (let starts = 0; starts < 2; starts++) await tester.thenSync(tester.start());
  expect(left()).toEqual({ unapplied: ['Smell of gas'], holds: ['Smell of gas'], drafts: 0 });
  expect(tester.status.notApplied).toMatchObject([
    { title: 'SN-1', entries: [{ error: { code: 'reason_overtaken' } }] }
  ]);
});

it.each([
  ['closes', () => undefined],
  ['submits', (tester) => tester.act('production', 'fail', 'Smell of gas')]
])('lets a person finish a reason that is overtaken as they type, and keeps it once when they %s', async (_, act) => {
  const { tester, admin, type, close, pass, left } = await bench();
  await type('Smell');
  await pass(admin);
  await tester.sync();
  await type('Smell of gas');
  await act(tester);
  await tester.thenSync(close());
  expect(left()).toEqual({ unapplied: ['Smell of gas'], holds: ['Smell of gas'], drafts: 0 });
});

it('leaves nothing behind of a reason that was submitted', async () => {
  const { tester, type, close, left } = await bench();
  await type('Smell of gas ');
  await tester.thenSync(tester.act('production', 'fail', 'Smell of gas'));
  await tester.thenSync(close());
  expect(left()).toEqual({ unapplied: [], holds: [], drafts: 0 });
});

it('keeps a reason as a draft while the test is open, and drops it when its own author passes the oven', async () => {
  const { tester, type, close, pass, left } = await bench();
  await type('Door gap');
  await tester.thenSync(close());
  expect(tester.engine.drafts.get(KEY).values.reason).toBe('Door gap');
  await pass(tester);
  expect(left()).toEqual({ unapplied: [], holds: [], drafts: 0 });
});
