import { act, screen } from 'expo-router/testing-library';
import { useSession } from '@/store/session';
import { UNIT, withFake } from './app';

const world = withFake();

it('names each waiting edit in words, with no id and no stored value', async () => {
  await world.admin('POST', '/units', UNIT);
  const { id } = await world.admin('POST', '/maintenance', { unitId: 'u1', date: '2026-03-02', work: 'New gasket' });
  await world.open('admin', '/sync');
  await world.sync();
  world.server.offline = true;
  const { engine } = useSession.getState().link;
  await act(() => engine.openUnit('u1'));
  const task = engine.view.task('u1~production');
  const answers = [{ itemId: task.items[0].id, value: 'true' }];
  for (const intent of [
    { type: 'answer', id: task.id, body: { answers } },
    { type: 'editUnit', id: 'u1', body: { fuel: 'natural' } },
    { type: 'editMaintenance', id, body: { technicianId: engine.status.profile.id } },
    { type: 'deleteMaintenance', id, body: {} }
  ]) {
    await act(() => engine.submit({ ...intent, unitId: 'u1' }));
  }
  await world.sync();

  for (const words of [
    `${task.items[0].label}: Yes`,
    'Unit changed · Fuel: Natural gas',
    'Maintenance entry changed · 2026-03-02 New gasket · Technician: admin',
    'Maintenance entry deleted · 2026-03-02 New gasket'
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});
