import { isAboutSite } from '@ovens/domain';
import { ok, starting, withFactory } from './support';

const factory = withFactory();
const STAGES = ['installation', 'commissioning'];
const LEAK_CHECK = "Every joint up to the oven's gas valve is leak-free";

/** Three gas ovens for one kitchen, and a technician whose phone loses its signal while they are still on the truck. */
async function kitchen() {
  const ovens = [];
  for (const serial of ['SN-1', 'SN-2', 'SN-3'])
    ovens.push(await factory.server.oven({ serial, fuel: 'natural' }, 'dispatch'));
  await factory.server.oven({ serial: 'SN-9', customer: 'Another bakery', site: 'Mill Lane' }, 'dispatch');
  const technician = await factory.phoneOf('technician');
  await technician.synced();
  await technician.goOffline();
  technician.taps = 0;
  await technician.tab('Jobs');
  await technician.tap(/^SN-1/);
  await technician.tap('Visit all the ovens at this site');
  await technician.tap('Go to installation 3 ovens');

  const lists = await Promise.all(STAGES.map(async (stage) => (await ovens[0].task(stage)).items));
  const [installation, commissioning] = lists.map((items) => ({
    site: items.filter(isAboutSite),
    own: items.filter((item) => !isAboutSite(item))
  }));
  const goOnTo = async (name) => {
    await technician.tap(`Go on to ${name}`);
    await technician.page.getByRole('heading', { name, exact: true }).waitFor();
  };
  await technician.fill(installation.site);
  for (const { serial } of ovens) {
    await goOnTo(serial);
    await technician.fill(installation.own);
  }
  await technician.confirm('Mark complete');
  await technician.page.waitForURL(/commissioning/);
  return { ovens, technician, commissioning, goOnTo };
}

async function signAndSync(technician, ovens, onThankYou?) {
  await technician.type('Customer’s name', 'Chef');
  await technician.draw();
  await technician.tap('Submit sign-off');
  await technician.sees('Thank you, Chef');
  await technician.seesNo('Another bakery');
  await onThankYou?.();
  await technician.tap('Done');
  await technician.seesButton(/^SN-9/);
  for (const oven of ovens) await ok(oven.inspect());
  await technician.goOnline();
  await technician.synced();
  return Promise.all(ovens.map((oven) => Promise.all(STAGES.map((stage) => oven.task(stage)))));
}

it('installs three good gas ovens in at most 115 taps', async () => {
  const { ovens, technician, commissioning, goOnTo } = await kitchen();
  for (const next of ['SN-2', 'SN-3', 'The site']) {
    await technician.fill(commissioning.own);
    await goOnTo(next);
  }
  await technician.fill(commissioning.site);
  await technician.confirm('Sign-off');
  const tasks = await signAndSync(technician, ovens);
  expect(tasks.flat().map(({ status }) => status)).toEqual(Array(6).fill('approved'));
  expect(technician.taps).toBeLessThanOrEqual(115);
});

it('approves two ovens under one signature, once, and not the third that leaks, offline and with a restart', async () => {
  const { ovens, technician, commissioning, goOnTo } = await kitchen();
  await technician.fill(commissioning.own);
  await technician.answer('Test bake', 'No');
  await goOnTo('SN-2');
  await technician.answer(LEAK_CHECK, 'No');
  await technician.reload();
  await technician.find('tab', /^SN-2.*Blocked/).waitFor();
  await goOnTo('SN-3');
  await technician.fill(commissioning.own);
  await goOnTo('The site');
  await technician.fill(commissioning.site);
  await technician.tap('Sign-off');
  await technician.seesButton(starting(`SN-2 Answered No: ${LEAK_CHECK}`));
  await technician.tap(/^Yes, /);
  await technician.sees('1. Test bake came out evenly: No');
  await technician.tap(/SN-3 See all \d+ checks/);
  await technician.sees('Supply voltage');
  await technician.tap('Close');

  const [first, leaking, third] = await signAndSync(technician, ovens, async () => {
    await technician.tap('Share the receipt');
    const receipt = technician.page.getByRole('dialog');
    await receipt.locator('img').waitFor({ state: 'attached' });
    expect(await receipt.innerText()).toMatch(/SN-1.*Test bake came out evenly: No.*SN-3.*Chef/s);
    expect(await receipt.innerText()).not.toContain('SN-2');
    expect((await technician.download('Share')).subarray(1, 4).toString()).toBe('PNG');
    await technician.tap('Close');
  });
  expect([first, leaking, third].map((tasks) => tasks.map(({ status }) => status).join())).toEqual([
    'approved,approved',
    'in_progress,in_progress',
    'approved,approved'
  ]);
  const groups = new Set([...first, ...third].map(({ handover }) => handover.groupId));
  expect([...groups]).toEqual([expect.any(String)]);
  const histories = await Promise.all(ovens.map(({ id }) => factory.server.admin.all(`/units/${id}/history`)));
  expect(histories.map((lines) => lines.filter(({ code }) => code === 'signed').length)).toEqual([2, 0, 2]);
  const ownAnswers = leaking[1].items.filter((item) => !isAboutSite(item) && item.value !== null);
  expect(ownAnswers).toMatchObject([{ label: LEAK_CHECK, value: 'false' }]);
  expect(leaking.map(({ handover }) => handover)).toEqual([null, null]);
});

it('records a site’s answer and photo on no oven that is left out, and leaves a colleague’s No', async () => {
  const ovens = [];
  for (const serial of ['SN-1', 'SN-2', 'SN-3', 'SN-4']) ovens.push(await factory.server.oven({ serial }, 'deliver'));
  await ok(ovens[2].answer('installation', 'Hood', 'false', 'technician2'));
  const technician = await factory.phoneOf('technician');
  await technician.go(`/visit/${ovens[0].id}`);
  await technician.press('checkbox', /^SN-3.*With technician2/);
  await technician.press('checkbox', /^SN-4/);
  await technician.tap('Go to installation 3 ovens');
  await technician.sees('SN-3: No. That stays');
  await technician.answer('Hood', 'Yes');
  await technician.tap('Add a comment or photo', technician.item('Hood'));
  await technician.addPhotos(technician.item('Hood'));
  await technician.synced();
  const tasks = await Promise.all(ovens.map((oven) => oven.task('installation')));
  const hood = ({ items, attachments }) => [
    items.find(({ label }) => label.startsWith('Hood')).value,
    attachments.length
  ];
  expect(tasks.map(hood)).toEqual([
    ['true', 1],
    ['true', 1],
    ['false', 0],
    [null, 0]
  ]);
});
