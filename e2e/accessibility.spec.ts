import { loadIdOf } from '@ovens/domain';
import axe from 'axe-core';
import { ok, withFactory } from './support';

const factory = withFactory();

/** An oven in each state that has a screen of its own. */
async function stock(server) {
  const failed = await server.oven({ fuel: 'natural', contactName: 'Kitchen', contactPhone: '+1 202 555 0100' });
  await ok(failed.answer('production', 'Manifold', '9'));
  await ok(failed.act('production', 'fail', 'Too high'));
  await ok(failed.act('production', 'retest', 'Adjusted'));
  await ok(failed.answer('production', 'Wiring', 'false'));
  await failed.photo('production');
  await failed.hold();
  const ovens = { failed };
  for (const step of ['pass', 'confirm', 'dispatch', 'deliver', 'complete', 'signOff'])
    ovens[step] = await server.oven({}, step);
  ovens.damaged = await server.oven({}, 'dispatch');
  const { id } = await ovens.damaged.photo('shipping', {}, 'dealer');
  await ok(ovens.damaged.inspect({ condition: 'damaged', attachmentIds: [id] }));
  await ok(server.admin.post('/recipes', { title: 'Bake', tempC: 250, minutes: 5, steps: ['Heat'] }));
  await ok(server.admin.post('/maintenance', { unitId: failed.id, date: '2027-01-05', work: 'Greased' }));
  return ovens;
}

/** Each screen's path, then the buttons that open its sheets. */
function screens(ovens, readingKey, loadId) {
  const task = (name, stage) => `/task/${ovens[name].taskId(stage)}`;
  return [
    ['/', 'Scan a label'],
    ['/units'],
    [`/units?open=${ovens.failed.id}`],
    [`/jobs?open=${ovens.deliver.taskId('installation')}`],
    [`/deliveries?open=${ovens.damaged.taskId('shipping')}`],
    [`/queue/production?open=${ovens.failed.taskId('production')}`],
    ['/attention'],
    ['/deliveries', 'Damage by carrier'],
    ...['/recipes', '/quality', '/instruments', '/recall', '/jobs', '/inbox', '/sync', '/switch-user'].map((path) => [
      path
    ]),
    ...['/queue/production', '/unit/new', '/unit/import', '/recipe/new', '/tests?model=Deck 2'].map((path) => [path]),
    [`/readings?key=${readingKey}`],
    ['/admin', /^Factory settings/],
    ['/settings', 'Change password'],
    ['/users', 'Invite a user', /admin@/],
    ['/templates', 'New variant'],
    ['/templates/import?stage=production'],
    ['/templates/revisions?stage=production'],
    ['/templates/revision?stage=production&number=1'],
    ['/templates/production', /^Earth bond/],
    [`/unit/${ovens.failed.id}`, 'Add entry', 'Put on hold', 'Release hold'],
    [`/unit/${ovens.failed.id}/edit`],
    [task('failed', 'production'), /^Pass/, 'Fail', 'More', /^Photo 1/],
    [task('pass', 'crating')],
    [task('confirm', 'accounting'), 'Reject'],
    [task('confirm', 'shipping')],
    [task('damaged', 'shipping'), 'Decide', 'Record the claim'],
    [`/inspection/${ovens.dispatch.id}`],
    [`/load/${loadId}`, 'Scan a label', 'Submit reports'],
    [task('deliver', 'installation'), 'Cannot proceed', 'Add an open item'],
    [task('complete', 'commissioning')],
    [`/handover/${ovens.complete.taskId('installation')}`],
    [`/visit/${ovens.deliver.id}`],
    [`/visit/${ovens.deliver.id}/installation?ovens=${ovens.deliver.id},${ovens.dispatch.id}`],
    [task('signOff', 'commissioning')]
  ];
}

async function problemsOn({ page }, where) {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });
  // A field's label slides and fades into place.
  await page.waitForTimeout(300);
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axe.source);
  // Every rule still runs, but axe does not describe each element that passed.
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  const small = await page.evaluate(`
    [...document.querySelectorAll('[role=button], [role=radio], [role=tab], [role=switch]')]
      .filter((control) => control.offsetHeight && !control.ariaDisabled)
      .filter((control) => Math.min(control.offsetHeight, control.offsetWidth) < 48)
      .map((control) => control.ariaLabel ?? control.innerText)`);
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${where}: ${id} ${nodes[0].html.slice(0, 150)} ${nodes[0].any[0]?.message ?? ''}`),
    ...small.map((name) => `${where}: “${name}” is under 48 px`)
  ];
}

// Each test visits every screen, which takes minutes on a busy machine.
jest.setTimeout(600_000);

it.each([
  ['light', 360],
  ['dark', 820],
  ['light', 1280]
])('has no serious axe finding and no small target on any screen or sheet: %s, %i px', async (colorScheme, width) => {
  const options = { colorScheme, viewport: { width, height: 800 } };
  const ovens = await stock(factory.server);
  const { readings } = await ok(factory.server.admin.get('/quality'));
  const { dealerId, delivery } = await ovens.dispatch.unit();
  const problems = await problemsOn(await factory.phoneOf('nobody', options), 'no role');
  const stranger = await factory.blankPhone(options);
  for (const path of ['/sign-in', '/invite', '/setup']) {
    await stranger.go(path);
    problems.push(...(await problemsOn(stranger, path)));
  }
  problems.push(...(await problemsOn(await factory.phoneOf('dealer', options), 'dealer')));

  const admin = await factory.phoneOf('admin', options);
  await admin.seesButton(/^Production: Pending 0, In progress 1/);
  for (const [path, ...buttons] of screens(ovens, readings[0].key, loadIdOf(dealerId, delivery))) {
    await admin.go(path);
    problems.push(...(await problemsOn(admin, path)));
    for (const button of buttons) {
      await admin.tap(button);
      await admin.page.getByRole('dialog').waitFor();
      problems.push(...(await problemsOn(admin, `${path} ${button}`)));
      await admin.tap('Close');
    }
  }
  expect(problems).toEqual([]);
});
