import { colleagueEntries, valuesCovered } from '@ovens/domain';
import { goodValue } from '../../domain/test/values';
import { factory } from './phone';

async function bench(options?) {
  const made = await factory(options);
  const [a, b] = [await made.phone('production', { name: 'A' }), await made.phone('production', { name: 'B' })];
  const item = (label) => made.stored('production').items.find((one) => one.label.includes(label));
  return { ...made, a, b, item, holds: () => made.server.store.get('unit', 'u1').holds };
}

async function filledBench(options?) {
  const made = await bench(options);
  await made.a.thenSync(made.a.fill('production'));
  await made.b.sync();
  return made;
}

const spotOf = (phone, label) => ({ taskId: 'u1~production', attempt: 1, itemId: phone.item('production', label).id });

describe('two testers on one oven', () => {
  it('keep all their answers when they answer different halves', async () => {
    const { a, b, stored } = await bench({ fuel: 'natural' });
    const required = a.task('production').items.filter((item) => item.required);
    for (const [index, item] of required.entries()) {
      const who = index % 2 ? a : b;
      await who.give('production', { itemId: item.id, value: goodValue(item) });
      await who.engine.send();
    }
    expect([stored('production').progress, a.unapplied, b.unapplied]).toEqual([100, [], []]);
  });

  it('keep both their comments on one item', async () => {
    const { a, b, item } = await bench();
    await a.comment('production', 'Insulation', 'Loose');
    await a.comment('production', 'Insulation', 'Loose at the back');
    await b.thenSync(b.comment('production', 'Insulation', 'Smell of gas'));
    await a.sync();
    expect(item('Insulation').comments).toMatchObject([
      { by: { name: 'B' }, text: 'Smell of gas' },
      { by: { name: 'A' }, text: 'Loose at the back' }
    ]);
  });

  it('clash on the one item that both answered, with both values, and Reapply covers only the value shown', async () => {
    const { a, b, stored, item } = await bench();
    await a.answer('production', 'Oven temperature', '262');
    await a.answer('production', 'Data plate', 'true');
    await a.edit('production', { notes: 'Mine' });
    await b.thenSync(b.answer('production', 'Oven temperature', '255'));
    await a.sync();
    const [clash, ...others] = a.unapplied;
    expect([clash.state, clash.error.message, others]).toEqual(['clash', 'Changed by B; your edit not applied', []]);
    expect(clash.differences).toMatchObject([{ mine: '262', theirs: '255', by: { name: 'B' } }]);
    expect(stored('production')).toMatchObject({ notes: 'Mine', progress: 33 });

    await b.thenSync(b.answer('production', 'Oven temperature', '256'));
    await a.sync();
    await a.thenSync(a.engine.reapply(clash));
    expect(item('Oven temperature').value).toBe('256');
    await a.thenSync(a.engine.reapply(a.unapplied[0]));
    expect([item('Oven temperature').value, a.unapplied]).toEqual(['262', []]);
  });

  it('count a new reading, not the refused one before it', async () => {
    const { a, b, item } = await bench();
    await a.answer('production', 'Oven temperature', '260');
    await b.thenSync(b.answer('production', 'Oven temperature', '255'));
    await a.sync();
    const [refused] = a.unapplied;
    await a.answer('production', 'Oven temperature', '290');
    await a.thenSync(a.engine.reapply(refused));
    expect([item('Oven temperature').value, a.unapplied]).toEqual(['290', []]);
  });

  it("cannot take back a colleague's No by taking back their own", async () => {
    const { a, b, item } = await bench();
    await a.answer('production', 'Insulation', 'false');
    await a.answer('production', 'Insulation', 'true');
    await b.thenSync(b.answer('production', 'Insulation', 'false'));
    await a.sync();
    expect(item('Insulation').value).toBe('false');
    expect(a.unapplied).toMatchObject([{ state: 'clash', differences: [{ mine: 'true', by: { name: 'B' } }] }]);
  });
});

describe('a verdict', () => {
  it("is put behind a colleague's change, and Reapply covers only what was shown", async () => {
    const { a, b, stored } = await filledBench();
    await b.answer('production', 'Oven temperature', '269');
    await b.thenSync(b.comment('production', 'Insulation', 'Smell of gas'));
    await a.thenSync(a.act('production', 'pass'));
    const [review] = a.unapplied;
    expect(review).toMatchObject({ state: 'review', error: { changedBy: { name: 'B' } } });
    expect(review.differences).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ is: 'answer', mine: '250', theirs: '269' }),
        expect.objectContaining({ is: 'comment', theirs: 'Smell of gas' })
      ])
    );
    await b.thenSync(b.answer('production', 'Earth bond', '0.09'));
    await a.sync();
    await a.thenSync(a.engine.reapply(review));
    expect(stored('production').status).toBe('in_progress');
    await a.thenSync(a.engine.reapply(a.unapplied[0]));
    expect(stored('production').status).toBe('approved');
  });

  it('lists what colleagues wrote, and is refused if that changed after it was listed', async () => {
    const { a, b } = await filledBench();
    const { unit } = a.engine.view.file('u1');
    const { id } = a.session.profile;
    const shown = valuesCovered(unit, a.task('production'), id, 'pass');
    await b.thenSync(b.comment('production', 'Insulation', 'Smell of gas'));
    await a.sync();
    expect(colleagueEntries(a.task('production'), id)).toMatchObject([{ is: 'comment', text: 'Smell of gas' }]);
    const pass = { type: 'editTask', id: 'u1~production', unitId: 'u1', body: { action: { type: 'pass' } }, shown };
    await expect(a.engine.submit(pass)).rejects.toMatchObject({ status: 409 });
  });

  it("never writes its author's older Yes over a colleague's No", async () => {
    const { a, b, item, stored } = await bench();
    await a.fill('production');
    await a.act('production', 'pass');
    await b.thenSync(b.answer('production', 'Insulation', 'false'));
    await a.sync();
    await a.engine.reapply(a.unapplied.at(-1));
    await a.thenSync(a.engine.retry(a.status.notApplied[0]));
    expect([item('Insulation').value, stored('production').status]).toEqual(['false', 'in_progress']);
  });

  it.each([['pass'], ['fail']])("(%s) names its author's refused and half-typed entries", async (type) => {
    const { a, b } = await filledBench();
    await a.answer('production', 'Oven temperature', '262');
    await b.thenSync(b.answer('production', 'Oven temperature', '255'));
    await a.sync();
    await a.engine.typing.set(spotOf(a, 'Earth bond'), '1,250');
    expect(await a.engine.typing.saveAll('u1~production')).toMatchObject([{ refusal: { status: 422 } }]);
    const { body } = await a.act('production', type, 'Why').catch((refusal) => refusal);
    expect(body.blockers.map(({ message }) => message)).toEqual([
      expect.stringMatching(/^Your entry is not saved: Earth bond/),
      expect.stringMatching(/^Your entry was not applied: Oven temperature/)
    ]);
  });

  describe('on a payment', () => {
    async function verifiedOffline() {
      const made = await factory();
      const { admin } = made;
      await admin.fill('production');
      await admin.act('production', 'pass');
      for (const type of ['start', 'confirm']) await admin.act('crating', type);
      await admin.thenSync(admin.edit('accounting', { payment: { invoiceNo: 'I', amount: '1', currency: 'USD' } }));
      const accountant = await made.phone('accounting');
      await accountant.act('accounting', 'verify');
      return { ...made, accountant };
    }

    it('shows that the payer has changed', async () => {
      const { admin, accountant } = await verifiedOffline();
      await admin.thenSync(admin.engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body: { customer: 'X' } }));
      await accountant.sync();
      expect(accountant.unapplied).toMatchObject([{ state: 'review', differences: [{ field: 'customer' }] }]);
    });

    it("shows a colleague's rejection, even once the payment has been reopened", async () => {
      const { admin, accountant, stored } = await verifiedOffline();
      await admin.act('accounting', 'reject', 'Cheque bounced');
      await admin.thenSync(admin.act('accounting', 'reopen', 'Will pay again'));
      await accountant.sync();
      expect(accountant.unapplied[0].differences).toMatchObject([{ attempt: { reason: 'Cheque bounced' } }]);
      expect(stored('accounting').status).toBe('pending');
    });
  });
});

it('does not bring back typing that was saved just before the app was killed', async () => {
  const { a, item } = await bench();
  await a.engine.typing.set(spotOf(a, 'Oven temperature'), '255');
  let writes = 0;
  a.storage.beforeWrite = () => {
    if (++writes > 1) throw new Error('killed');
  };
  await expect(a.engine.typing.save(spotOf(a, 'Oven temperature'))).rejects.toThrow('killed');
  a.storage.beforeWrite = () => {};
  await (await a.start()).sync();
  await a.start();
  expect([item('Oven temperature').value, a.engine.typing.all()]).toEqual(['255', []]);
});

describe("typing that a colleague's verdict overtakes", () => {
  it('is kept through a restart, and holds the unit if it fails', async () => {
    const { a, b, holds } = await filledBench();
    await a.engine.typing.set(spotOf(a, 'Oven temperature'), '900');
    await a.engine.typing.set(spotOf(a, 'Earth bond'), '1,250');
    await a.engine.typing.set({ taskId: 'u1~production', attempt: 1, field: 'notes' }, 'Burner hums');
    await b.thenSync(b.act('production', 'pass'));
    await (await a.start()).sync();
    expect(a.unapplied.map(({ edit }) => edit.command.body)).toMatchObject([
      { answers: [{ value: '900' }] },
      { answers: [{ value: '1,250' }] },
      { notes: 'Burner hums' }
    ]);
    expect([holds().map(({ news }) => news.answer.value), a.engine.typing.all()]).toEqual([['900', '1.25'], []]);
  });
});
