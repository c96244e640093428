import { customerIdOf } from '@ovens/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { draftKeyFor, draftKeyOfOven } from '@/components/installation/signing';
import { dispatch, UNIT, withFake } from './app';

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
  await press('Submit sign-off');
  expect(screen.queryByText(/bakery/)).toBeNull();
});

it('finds a visit’s signature again after the site’s address was corrected, and no other site’s', () => {
  const kept = { 'handover/site/old': { mark: { covers: { 'u1~commissioning/1': {} } } } };
  const drafts = { keys: () => Object.keys(kept), get: (key) => kept[key] };
  const keyFor = (id) => draftKeyFor('new', [{ task: { id, attempt: 1 } }], drafts);
  expect(['u1~commissioning', 'u2~commissioning'].map(keyFor)).toEqual(['handover/site/old', 'handover/site/new']);
});

it('keeps a signature that one customer began from the next who has the oven', () => {
  const draft = { customerId: customerIdOf({ customer: 'Café' }), mark: { covers: { 'u1~commissioning/1': {} } } };
  const kept = { 'handover/site/old': draft, 'handover/u1~commissioning/1': draft };
  const drafts = { keys: () => ['handover/site/old'], get: (key) => kept[key] };
  const draftsOf = (customer) => {
    const oven = { file: { unit: { customer } }, task: { id: 'u1~commissioning', attempt: 1 } };
    return [draftKeyFor('new', [oven], drafts), draftKeyOfOven(oven, drafts)].map(drafts.get);
  };
  expect([draftsOf('CAFE'), draftsOf('Bakery')]).toEqual([
    [draft, draft],
    [undefined, undefined]
  ]);
});

describe('with a second oven', () => {
  const SECOND = { ...UNIT, id: 'u2', serial: 'SN-2' };
  const giveAway = async (unitId) => {
    const { version } = await world.admin('GET', `/units/${unitId}`);
    await world.admin('PATCH', `/units/${unitId}`, { version, customer: 'Bakery' });
    await world.sync();
  };
  beforeEach(async () => {
    await dispatch(world);
    await dispatch(world, SECOND);
  });

  it('keeps a message about it from the customer, and shows it once they hand the phone back', async () => {
    await world.open('technician', '/handover/u1~commissioning');
    await world.sync();
    await world.admin('PATCH', '/tasks/u2~shipping', { version: 2, action: { type: 'deliver' } });
    await world.sync();
    expect(screen.queryByText(/SN-2/)).toBeNull();
    await act(async () => router.replace('/settings'));
    expect(screen.getByText('SN-2 is in the Installation queue')).toBeOnTheScreen();
  });

  describe('and a reason for stopping both', () => {
    const stopByColleague = async (id) => {
      const { version } = await world.admin('GET', `/tasks/${id}~installation`);
      await world.admin('PATCH', `/tasks/${id}~installation`, { version, action: { type: 'stop', reason: 'No key' } });
      await world.sync();
    };
    const heldFor = async () => {
      await world.sync();
      return ['u1', 'u2'].map((id) => world.server.store.get('unit', id).holds.map(({ news }) => news.reason));
    };
    beforeEach(async () => {
      for (const id of ['u1', 'u2'])
        await world.admin('PATCH', `/tasks/${id}~shipping`, { version: 2, action: { type: 'deliver' } });
      await world.open('technician', '/visit/u1/installation?ovens=u1,u2');
      await world.sync();
      await press('Cannot proceed with any');
      await act(async () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Gas leak'));
    });

    it('holds each oven as a colleague overtakes the draft', async () => {
      await act(async () => fireEvent.press(screen.getByLabelText('Close')));
      await stopByColleague('u2');
      expect(await heldFor()).toEqual([[], ['Gas leak']]);
      await stopByColleague('u1');
      expect(await heldFor()).toEqual([['Gas leak'], ['Gas leak']]);
    });

    it('holds the oven that a colleague overtook while it was typed, and stops the other', async () => {
      await stopByColleague('u2');
      await press('Stop the job');
      expect(await heldFor()).toEqual([[], ['Gas leak']]);
      expect((await world.admin('GET', '/tasks/u1~installation')).status).toBe('rejected');
    });
  });

  it('answers no more for the first once it is another customer’s', async () => {
    await world.open('technician', '/visit/u1/installation?ovens=u1,u2');
    await world.sync();
    await giveAway('u1');
    expect(screen.getByText('SN-1 is now another customer’s, and has left this visit')).toBeOnTheScreen();
    await act(async () => fireEvent.press(screen.getAllByText('Yes')[0]));
    await world.sync();
    const statusOf = async (id) => (await world.admin('GET', `/tasks/${id}~installation`)).status;
    for (const id of ['u1', 'u2'])
      await world.admin('PATCH', `/tasks/${id}~shipping`, { version: 2, action: { type: 'deliver' } });
    await world.sync();
    expect([await statusOf('u1'), await statusOf('u2')]).toEqual(['pending', 'in_progress']);
  });

  it('never shows the customer an oven that has become another’s', async () => {
    await world.open('technician', '/handover/u1~commissioning,u2~commissioning?site=s');
    await world.sync();
    await giveAway('u1');
    expect(screen.queryByText(/Bakery|Deck 2 · SN-1/)).toBeNull();
    expect(screen.getByText('Deck 2 · SN-2')).toBeOnTheScreen();
    await giveAway('u2');
    expect(screen.queryByText(/Bakery|Sign here/)).toBeNull();
  });
});
