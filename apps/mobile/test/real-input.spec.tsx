import { act, fireEvent, screen } from 'expo-router/testing-library';
import { UNIT, withFake } from './app';

const world = withFake();
const press = (element) => act(async () => fireEvent.press(element));
const field = (label) => screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
const answers = async () => {
  await world.sync();
  return (await world.admin('GET', '/tasks/u1~production')).items.map(({ value }) => value);
};

async function type(label, text) {
  await act(async () => fireEvent.changeText(field(label), text));
  await act(async () => fireEvent(field(label), 'blur'));
}

/** Key after key and then Enter, while the clock stands still. The first key replaces what the field has selected. */
async function scanInto(label, text) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let keys = 1; keys <= text.length; keys++) {
    await act(async () => fireEvent.changeText(field(label), text.slice(0, keys)));
  }
  await act(async () => fireEvent(field(label), 'submitEditing'));
  clock.mockRestore();
  await act(async () => fireEvent(field(label), 'blur'));
}

beforeEach(async () => {
  const items = [
    { label: 'Carbon monoxide', kind: 'number', required: true, max: 400, unit: 'ppm' },
    { label: 'Deck', kind: 'readings', required: true, points: ['Left', 'Right'] },
    { label: 'Valve', kind: 'text', required: true, use: 'part' }
  ];
  await world.admin('PUT', '/templates/production', { items });
  await world.admin('POST', '/units', { ...UNIT, serial: 'OV-7201' });
  await world.admin('POST', '/units', { ...UNIT, id: 'u2', serial: 'OV-501' });
  await world.open('production', '/task/u1~production');
  await world.sync();
  await screen.findByText('0%');
});

it('saves no reading that has two meanings until one is tapped', async () => {
  await type('Carbon monoxide', '1.250');
  await type('Deck: Right', '1,255');
  expect(await answers()).toEqual([null, null, null]);
  expect(screen.getByText('1.25 ppm')).toBeOnTheScreen();
  await press(screen.getByText('1250 ppm'));
  await press(screen.getByText('1.2550'));
  expect(await answers()).toEqual(['1250', ';1.2550', null]);
});

it('asks about a reading that 1.0.0 saved with two meanings, and does not show it as in range', async () => {
  const { store } = world.server;
  const task = store.get('task', 'u1~production');
  const [reading, ...others] = task.items;
  const items = [{ ...reading, value: '1.250', doneAt: task.updatedAt }, ...others];
  store.put('task', task.id, { ...task, items, version: task.version + 1 });
  await world.sync();
  expect(await screen.findByText('1250 ppm')).toBeOnTheScreen();
  expect(screen.queryByText('In range')).toBeNull();
  await press(screen.getByText('1.25 ppm'));
  expect(await answers()).toEqual(['1.25', null, null]);
  expect([screen.queryByText('1250 ppm'), screen.getAllByText('In range').length]).toEqual([null, 1]);
});

it('takes a label that is scanned into a reading as a scan, and keeps the reading', async () => {
  await scanInto('Carbon monoxide', '120.5');
  await scanInto('Carbon monoxide', ']Q1OV-7201');
  expect(screen.getByText('Right oven: OV-7201')).toBeOnTheScreen();
  await scanInto('Valve', '(01)09506000134352(10)L7');
  expect(await answers()).toEqual(['120.5', null, 'L7']);

  await scanInto('Deck: Left', 'OVß501');
  await press(await screen.findByText('OV-501'));
  expect(screen).toHavePathname('/task/u2~production');
  expect(await answers()).toEqual(['120.5', null, 'L7']);
});
