import { act, fireEvent, screen } from 'expo-router/testing-library';
import { UNIT, withFake } from './app';

const world = withFake();
const press = (words) => act(async () => fireEvent.press(screen.getAllByText(words).at(-1)));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
const close = () => act(async () => fireEvent.press(screen.getAllByLabelText('Close').at(-1)));
const yesNo = (section, label) => ({ section, label, kind: 'bool', required: true });

async function editor(path = '/templates/crating') {
  const items = [{ ...yesNo('Crate', 'Gap'), kind: 'number' }, yesNo('Crate', 'Lid'), yesNo('Papers', 'Manual')];
  await world.admin('PUT', '/templates/crating', { items });
  await world.open('admin', path);
  await world.sync();
  await screen.findByText('Add item');
}

async function saved() {
  await press('Save');
  const { items } = await world.admin('GET', '/templates/crating');
  return items.map(({ section, label }) => `${section}: ${label}`);
}

it('puts an added item under its heading, and moves another far in one step', async () => {
  await editor();
  await press('Add item');
  await type('Label', 'Straps');
  await type('Section', 'crate');
  await press('Done');
  await press('Manual');
  await press('Move to…');
  await press('Before “Gap”');
  expect(await saved()).toEqual(['Crate: Manual', 'Crate: Gap', 'Crate: Lid', 'Crate: Straps']);
});

it('keeps what was typed through Duplicate, and asks before closing drops any', async () => {
  await editor();
  await press('Lid');
  await type('Label', 'Lid, front');
  await press('Duplicate');
  await type('Label', 'Lid, back');
  await close();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await press('Cancel');
  await press('Done');
  expect(await saved()).toEqual(['Crate: Gap', 'Crate: Lid, front', 'Crate: Lid, back', 'Papers: Manual']);
});

it('says beside Done what is wrong with a limit, and forgets it once the kind has none', async () => {
  await editor();
  await press('Gap');
  await type('Minimum', 'two');
  await press('Done');
  expect(screen.getAllByText(/Minimum must be a plain number/)).toHaveLength(2);
  await press('Text');
  await press('Done');
  await saved();
  expect((await world.admin('GET', '/templates/crating')).items[0].kind).toBe('text');
});

it('asks before saving a model’s list that ovens with a fuel will never get', async () => {
  await editor('/templates/production?model=Mini');
  await press('Save');
  expect(screen.getAllByText(/outranks a model’s: Natural gas, Propane, Electric/)).toHaveLength(2);
  await press('Save anyway');
  expect(world.server.store.list('template').filter(({ model }) => model)).toMatchObject([{ model: 'Mini' }]);
});

it('lets a tester set the fuel that a gas oven lacks', async () => {
  await world.admin('POST', '/units', UNIT);
  await world.admin('POST', '/units', { ...UNIT, id: 'u2', serial: 'SN-2', fuel: 'natural' });
  await world.open('production', '/task/u1~production');
  await world.sync();
  await screen.findByText(/cannot pass on the short list/);
  await press('Set fuel');
  await press('Propane');
  await press('Set fuel');
  await world.sync();
  expect(world.server.store.get('task', 'u1~production').template.id).toBe('production-propane');
  expect(screen.queryByText('No fuel is set')).toBeNull();
});

it('marks an item as about the site, and says why a leak check cannot be', async () => {
  await world.admin('PUT', '/templates/installation', { items: [yesNo('Kitchen', 'Hood'), yesNo('Oven', 'Level')] });
  await world.open('admin', '/templates/installation');
  await world.sync();
  await screen.findByText('Add item');
  await press('Hood');
  await press('About the site');
  await type('Label', 'No leaks');
  await press('Done');
  expect(screen.getAllByText(/“No leaks” must be answered for each oven/)).not.toEqual([]);
  await type('Label', 'Hood');
  await press('Done');
  await press('Save');
  expect((await world.admin('GET', '/templates/installation')).items).toMatchObject([
    { label: 'Hood', aboutSite: true },
    { label: 'Level' }
  ]);
});
