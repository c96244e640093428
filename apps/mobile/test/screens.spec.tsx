import { fireEvent, screen } from 'expo-router/testing-library';
import { dispatch, withFake } from './app';

const world = withFake();

it('asks for the server, signs in, and opens the Dashboard', async () => {
  world.server.addUser({ email: 'tester@test.example', role: 'production' });
  await world.open(undefined);
  fireEvent.changeText(await screen.findByLabelText('Server address'), ' Factory.test/app/ ');
  fireEvent.changeText(screen.getByLabelText('Email'), 'tester@test.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'fake-password');
  fireEvent.press(screen.getByText('Sign in'));
  expect(await screen.findByText('No tasks in this queue')).toBeOnTheScreen();
});

it.each([
  [null, '/', 'Awaiting admin approval.'],
  ['admin', '/', 'My queue'],
  ['admin', '/units', 'New unit'],
  ['admin', '/unit/new', 'Natural gas'],
  ['admin', '/unit/u1', 'No maintenance yet – add the first entry'],
  ['admin', '/users', 'owner@test.example'],
  ['admin', '/templates/production', 'Earth bond resistance'],
  ['production', '/task/u1~production', 'Attempt 1'],
  ['crating', '/queue/crating', 'SN-1'],
  ['crating', '/recipes', 'No recipes yet.'],
  ['crating', '/unit/u1', 'No recipes for this model'],
  ['crating', '/settings', 'Sign out'],
  ['accounting', '/task/u1~accounting', 'INV-1'],
  ['shipping', '/task/u1~shipping', 'Mark delivered'],
  ['dealer', '/', 'On the way'],
  ['dealer', '/inspection/u1', 'Serial number matches this delivery'],
  ['technician', '/jobs', 'Incoming'],
  ['technician', '/task/u1~installation', 'Oven is level both ways'],
  ['technician', '/handover/u1~installation', 'Sign here'],
  ['technician', '/visit/u1', 'Which ovens are you working on?'],
  ['technician', '/visit/u1/installation?ovens=u1', 'Answer these once'],
  ['technician', '/sync', 'Everything is synced']
])('draws for %s at %s', async (role, path, words) => {
  await dispatch(world);
  await world.open(role, path);
  await world.sync();
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
