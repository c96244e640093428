import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { stopwatch } from '@/service/stopwatch';
import { goodValue } from '../../../packages/domain/test/values';
import { UNIT, withFake } from './app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined)
}));

const world = withFake();
const press = (text) => act(async () => fireEvent.press(screen.getByText(text)));

/** An oven with every required answer, whose optional heat-up has not been timed. */
async function bench() {
  await world.admin('POST', '/units', UNIT);
  const { items, version } = await world.admin('GET', '/tasks/u1~production');
  const answers = items.filter(({ required }) => required).map((item) => ({ itemId: item.id, value: goodValue(item) }));
  await world.admin('PATCH', '/tasks/u1~production', { version, answers });
  await world.open('production', '/task/u1~production');
  await world.sync();
  await screen.findByText('100%');
}

it('says before a Pass which steps nobody timed', async () => {
  await bench();
  await press('Pass');
  expect(await screen.findByText('Not timed')).toBeOnTheScreen();
});

it('stays awake while it times with no signal, and warns before a stop that would leave time out', async () => {
  await bench();
  await press('Start timer');
  await world.sync();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  world.server.offline = true;
  await world.sync();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  jest.spyOn(stopwatch, 'isOwedTime').mockReturnValue(true);
  await press('Stop');
  expect(screen.getByText(/^It may have run for longer than it shows/)).toBeOnTheScreen();
  await press('Yes, stop it');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('warns before a stop that a colleague’s timer, started with no signal, shows short here', async () => {
  await bench();
  const { items, version } = await world.admin('GET', '/tasks/u1~production');
  const answers = [{ itemId: items.find(({ kind }) => kind === 'timer').id, value: `${new Date().toISOString()}?/..` }];
  await world.admin('PATCH', '/tasks/u1~production', { version, answers });
  await world.sync();
  await press('Stop');
  expect(screen.getByText('Stop too soon?')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Started on another device/, { includeHiddenElements: true })).toHaveLength(2);
});
