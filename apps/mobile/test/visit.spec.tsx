import { act, fireEvent, screen } from 'expo-router/testing-library';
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
