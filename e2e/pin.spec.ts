import { PASSWORD, until, withFactory } from './support';

const factory = withFactory();

async function setPin(tablet, pin) {
  await tablet.tap(/^Set a PIN/);
  await tablet.type('PIN', pin);
  await tablet.type('Current password', PASSWORD);
  await tablet.tap('Save');
  await tablet.sees('PIN set');
}

async function tryPin(tablet, pin) {
  await tablet.type('PIN', pin);
  await tablet.page.keyboard.press('Enter');
}

it('switches by name and PIN with no signal, counts tries through a restart, and keeps each name on its answer', async () => {
  const { server } = factory;
  const oven = await server.oven();
  const [tester, admin] = [(await server.as('production')).profile, server.admin.profile];
  const tablet = await factory.phoneOf('production');
  const switchTo = async ({ name }) => {
    await tablet.tap('Switch user');
    await tablet.tap(new RegExp(`^${name}`));
  };
  await tablet.openTask('Production', oven.serial);
  await tablet.tap('Switch user');
  await setPin(tablet, '7391');
  await tablet.signIn(admin.email);
  await tablet.seesButton(new RegExp(`^Pass.*${admin.name}`));
  await tablet.tap('Switch user');
  await setPin(tablet, '2580');
  await tablet.tap('Cancel');

  await tablet.goOffline();
  await tablet.answer('Data plate', 'Yes');
  await switchTo(tester);
  await tryPin(tablet, '2580');
  await tablet.sees('Wrong PIN. 4 tries left');
  await tablet.go(`/task/${oven.taskId('production')}`);
  await switchTo(tester);
  await tryPin(tablet, '2580');
  await tablet.sees('Wrong PIN. 3 tries left');
  await tryPin(tablet, '7391');
  await tablet.seesButton(new RegExp(`^Pass.*${tester.name}`));
  await tablet.answer('Insulation', 'Yes');
  await switchTo(admin);
  await tryPin(tablet, '2580');
  await tablet.seesButton(new RegExp(`^Pass.*${admin.name}`));

  await tablet.goOnline();
  const authors = async () => (await oven.task('production')).items.flatMap(({ doneBy }) => doneBy?.id ?? []);
  await until(async () => (await authors()).length === 2, 'both answers');
  expect(await authors()).toEqual([admin.id, tester.id]);
});
