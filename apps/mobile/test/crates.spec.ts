import { blankReport } from '@ovens/sync';
import { crateOf, isNeedless } from '@/components/load/crates';

const task = { id: 'shipping', serial: 'SN-1' };
const crate = (status, draft) =>
  crateOf(
    { id: 'oven', delivery: { status } },
    task,
    { ...blankReport('r', task, 'arrival'), ...draft },
    { missingIds: [] }
  );

it('drops a tick that a colleague’s report made needless', () => {
  expect(isNeedless(crate('verified', { condition: 'ok' }))).toBe(true);
  expect(isNeedless(crate('dispatched', { condition: 'ok' }))).toBe(false);
});

it.each([
  { photos: [{ id: 'photo' }] },
  { answers: [{ itemId: 'crate', value: 'false' }] },
  { notes: 'Wet corner' },
  { strokes: [[{ x: 1, y: 1 }]] }
])('keeps a draft that has no condition yet, although a colleague has reported: %j', (detail) =>
  expect(isNeedless(crate('verified', detail))).toBe(false)
);

it('shows an awaited oven’s draft of hidden damage, so that a tick cannot make it an OK', () => {
  expect(crate('delivered', { kind: 'hidden', condition: 'damaged' }).mark).toBe('damaged');
  expect(crate('verified', { kind: 'hidden', condition: 'damaged' }).report).toBeUndefined();
});
