import { factory } from './phone';

async function atTheSite() {
  const { admin, phone, stored } = await factory({ dispatched: true });
  await admin.thenSync(admin.act('shipping', 'deliver'));
  const [first, second] = [await phone('technician'), await phone('technician')];
  for (const { engine } of [first, second]) await engine.openUnit('u1');
  return { admin, first, second, stored };
}

async function completed(phone) {
  await phone.fill('installation');
  await phone.thenSync(phone.act('installation', 'complete'));
}

it('leaves a colleague’s No under a late answer for the whole site, until its author has looked at that oven', async () => {
  const { first, second, stored } = await atTheSite();
  const itemId = first.item('installation', 'Hood').id;
  await first.give('installation', { itemId, value: 'true', groupId: 'site' });
  await second.thenSync(second.answer('installation', 'Hood', 'false'));
  await first.sync();
  const value = () => stored('installation').items.find(({ id }) => id === itemId).value;
  expect([value(), first.unapplied.map(({ state }) => state)]).toEqual(['false', ['clash']]);

  await first.thenSync(first.engine.reapply(first.unapplied[0]));
  expect(value()).toBe('true');
});

describe('the card of a refused edit', () => {
  it('goes once a second signature has gone through in place of a void one', async () => {
    const { admin, first, stored } = await atTheSite();
    await completed(first);
    await first.sign('installation');
    await admin.thenSync(admin.engine.submit({ type: 'addOpenItem', id: 'o1', unitId: 'u1', body: { text: 'Tray' } }));
    await first.sync();
    expect(first.unapplied.map(({ error }) => error.code)).toEqual(['record_changed']);

    await first.sign('installation');
    expect(first.unapplied).toHaveLength(1);
    await first.sync();
    expect([stored('installation').status, first.unapplied]).toEqual(['approved', []]);
  });

  it('goes once a colleague has done the same, but for what they did not record', async () => {
    const { admin, first, second } = await atTheSite();
    await first.thenSync(first.fill('installation'));
    await first.answer('installation', 'Protective film', 'true');
    await first.act('installation', 'complete');
    await second.thenSync(second.answer('installation', 'Protective film', 'false'));
    await first.sync();
    expect(first.unapplied.map(({ edit }) => edit.command.type)).toEqual(['answer', 'editTask']);

    await admin.sync();
    await admin.thenSync(admin.act('installation', 'complete'));
    await first.sync();
    expect(first.unapplied.map(({ edit }) => edit.command.type)).toEqual(['answer']);
  });

  it('stays if a colleague had got there first, so that the person hears of it', async () => {
    const { first, second } = await atTheSite();
    await completed(first);
    await second.sync();
    await second.sign('installation');
    await first.thenSync(first.sign('installation'));
    await second.sync();
    await second.sync();
    expect(second.unapplied.map(({ error }) => error.code)).toEqual(['task_approved']);
  });
});
