import { act, fireEvent, screen } from 'expo-router/testing-library';
import { draftKeyFor } from '@/components/installation/signing';
import { dispatch, withFake } from './app';

const world = withFake();
const press = (words) => act(async () => fireEvent.press(screen.getAllByText(words).at(-1)));

it('stops a visit’s ovens for the site’s sake, and resumes one from its own page', async () => {
  await dispatch(world);
  await world.open('technician', '/visit/u1/installation?ovens=u1');
  await world.sync();
  await screen.findByText('Answer these once');
  await press('Cannot proceed with any');
  await press('Site not ready');
  await press('Stop the job');
  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
  expect(screen.queryByText('The site')).toBeNull();
  await press('Resume');
  expect(await screen.findByText('Answer these once')).toBeOnTheScreen();
});

it('asks which ovens if the address names none, and drops a tick once that oven is held', async () => {
  await dispatch(world);
  await world.open('technician', '/visit/u1/installation');
  await world.sync();
  await screen.findByText('Which ovens are you working on?');
  await press('SN-1');
  await press('SN-1');
  expect(screen.getByRole('checkbox')).toBeChecked();
  await world.admin('POST', '/units/u1/holds', { reason: 'Recall' });
  await world.sync();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  await press('SN-1');
  expect(screen.getByRole('checkbox')).toBeChecked();
});

it('tells the customer that an oven is held, and not why', async () => {
  await dispatch(world);
  await world.admin('POST', '/units/u1/holds', { reason: 'Same valve as the bakery’s' });
  await world.admin('PATCH', '/tasks/u1~shipping', { version: 2, action: { type: 'deliver' } });
  await world.open('technician', '/handover/u1~commissioning');
  await world.sync();
  expect(await screen.findByText('On hold')).toBeOnTheScreen();
  expect(screen.queryByText(/bakery/)).toBeNull();
});

it('finds a visit’s signature again after the site’s address was corrected, and no other site’s', () => {
  const kept = { 'handover/site/old': { mark: { covers: { 'u1~commissioning/1': {} } } } };
  const drafts = { keys: () => Object.keys(kept), get: (key) => kept[key] };
  const keyFor = (id) => draftKeyFor('new', [{ task: { id, attempt: 1 } }], drafts);
  expect(['u1~commissioning', 'u2~commissioning'].map(keyFor)).toEqual(['handover/site/old', 'handover/site/new']);
});
