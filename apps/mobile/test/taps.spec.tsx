import { act, fireEvent, screen } from 'expo-router/testing-library';
import { UNIT, withFake } from './app';

const world = withFake();
let clock = 0;
beforeEach(() => void (clock += 60_000));

/** A touch as a phone reports it, this long after the last one. */
function touch(element, afterMs, pageY = 700) {
  clock += afterMs;
  return act(async () => fireEvent.press(element, { nativeEvent: { pageX: 200, pageY, timestamp: clock } }));
}

async function open(role, path) {
  await world.admin('POST', '/units', UNIT);
  await world.open(role, path);
  await world.sync();
}

it.each([120, 300])('ignores a tap %i ms later on the button that a sheet has put under the finger', async (gap) => {
  await open('admin', '/unit/u1/edit');
  await touch(await screen.findByText('Delete unit'), 0);
  const confirm = () => screen.getAllByText('Delete unit').at(-1);
  await touch(confirm(), gap, 710);
  await world.sync();
  expect(await world.admin('GET', '/units/u1')).toMatchObject({ serial: 'SN-1' });

  await touch(confirm(), 500, 710);
  await world.sync();
  expect(await world.admin('GET', '/units/u1')).not.toHaveProperty('serial');
});

it('takes quick answers on one row after another', async () => {
  await open('production', '/task/u1~production');
  const [first, second] = await screen.findAllByText('Yes');
  await touch(first, 0, 300);
  await touch(second, 120, 348);
  expect(screen.getByText('33%')).toBeOnTheScreen();
});
