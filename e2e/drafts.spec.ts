import { ok, withFactory } from './support';

const factory = withFactory();

/** Each form that keeps typing: its screen, then the button that opens it, if it is in a sheet. */
async function forms(server) {
  const [testing, crated, delivered, damaged] = [
    await server.oven(),
    await server.oven({}, 'confirm'),
    await server.oven({}, 'deliver'),
    await server.oven({}, 'dispatch')
  ];
  await crated.hold();
  await ok(
    damaged.inspect({ condition: 'damaged', attachmentIds: [(await damaged.photo('shipping', {}, 'dealer')).id] })
  );
  await ok(server.admin.post(`/units/${delivered.id}/open-items`, { text: 'Hood filter missing' }));
  await ok(server.admin.post('/maintenance', { unitId: testing.id, date: '2026-01-05', work: 'Oiled' }));
  const recipe = await ok(server.admin.post('/recipes', { title: 'Rye', tempC: 200, minutes: 40 }));
  const task = (oven, stage) => `/task/${oven.taskId(stage)}`;
  return [
    ['/unit/new'],
    [`/unit/${testing.id}/edit`],
    [`/unit/${testing.id}`, 'Add entry'],
    [`/unit/${testing.id}`, /^Oiled/],
    [`/unit/${testing.id}`, 'Put on hold'],
    [`/unit/${crated.id}`, 'Release hold'],
    [`/unit/${crated.id}`, 'Send back to test'],
    ['/recipe/new'],
    [`/recipe/${recipe.id}/edit`],
    ['/admin', /^Factory settings/],
    ['/users', 'Invite a user'],
    ['/users', /admin@/],
    ['/instruments', 'Add instrument'],
    [task(testing, 'production'), 'Fail'],
    [task(crated, 'accounting'), 'Reject'],
    [task(damaged, 'shipping'), 'Decide'],
    [task(delivered, 'installation'), 'Cannot proceed'],
    [task(delivered, 'installation'), 'Add an open item'],
    [task(delivered, 'installation'), 'Close this item']
  ];
}

it.each(['unit', 'task', 'other'])(
  'calls abandoned typing a draft in each %s form, and can discard it',
  async (kind) => {
    const kindOf = (path) => /^\/(unit|task)\//.exec(path)?.[1] ?? 'other';
    const all = (await forms(factory.server)).filter(([path]) => kindOf(path) === kind);
    const admin = await factory.phoneOf('admin');
    const field = admin.find('textbox', /./);
    const notice = admin.page.getByText('Your draft, not saved yet');
    for (const [path, button] of all) {
      const open = async () => {
        await admin.go(path);
        if (!button) return;
        await admin.tap(button);
        await admin.page.getByRole('dialog').waitFor();
      };
      await open();
      const saved = await field.inputValue();
      const typed = (await field.getAttribute('type')) === 'date' ? '2026-01-02' : 'Abandoned';
      await field.fill(typed);
      await admin.tap(button ? 'Close' : 'Back');
      await admin.synced();

      await open();
      await notice.waitFor();
      expect([path, button, await field.inputValue()]).toEqual([path, button, typed]);
      await admin.tap('Discard');
      await notice.waitFor({ state: 'detached' });
      expect([path, button, await field.inputValue()]).toEqual([path, button, saved]);
    }
  }
);
