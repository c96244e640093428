import { applyPatch, checklistIdsOf, digestOf, packTask, patchBetween, tasksIn, unpackTask } from '..';
import { Oven } from '../../test/factory';

const asStored = (value) => JSON.parse(JSON.stringify(value));

function longLife() {
  const oven = new Oven({ fuel: 'natural' });
  const itemId = oven.item('production', 'Insulation').id;
  oven.edit('production', 'production', { answers: [{ itemId, value: 'false', comment: 'Torn' }] });
  oven.edit('tester2', 'production', { answers: [{ itemId, value: 'false', comment: 'Wet too' }] });
  oven.answer('tester2', 'production', 'Manifold pressure', '99');
  oven.act('production', 'production', 'fail', 'Torn');
  oven.act('production', 'production', 'retest');
  oven.upTo('dispatch');
  expect(oven.inspect('dealer', { answers: oven.reportAnswers('dealer') })).toBeNull();
  return oven;
}

it('unpacks every task of a long life as it was, from the checklists that it names', () => {
  const oven = longLife();
  const shipped = tasksIn(oven.file);
  oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'Recall' });
  for (const task of [...shipped, ...tasksIn(oven.file)]) {
    const { task: packed, checklists } = asStored(packTask(task));
    expect(checklistIdsOf(packed).sort()).toEqual(checklists.map(({ id }) => id).sort());
    expect(asStored(unpackTask(packed, (id) => checklists.find((list) => list.id === id)))).toEqual(asStored(task));
  }
});

it('unpacks a signed statement so that it still matches its digest', () => {
  const task = new Oven({ fuel: 'natural' }).upTo('signOff').task('commissioning');
  const { task: packed, checklists } = asStored(packTask(task));
  const { handover } = unpackTask(packed, (id) => checklists.find((list) => list.id === id));
  expect(digestOf(handover.statement)).toBe(task.handover.digest);
  expect(JSON.stringify(packed.handover).length).toBeLessThan(JSON.stringify(handover).length * 0.6);
});

it('keeps an answer whose key is a name that every object has', () => {
  const oven = new Oven();
  const task = oven.task('production');
  const items = ['constructor', '__proto__', 'toString'].map((key, index) => ({
    ...task.items[0],
    key,
    id: `${task.id}~${key}`,
    value: index === 1 ? 'true' : null
  }));
  const { task: packed, checklists } = asStored(packTask({ ...task, items }));
  expect(unpackTask(packed, () => checklists[0]).items).toEqual(items);
});

it('patches answers, comments and fields, and leaves a verdict or a photo to be sent whole', () => {
  const oven = new Oven();
  const patchOf = (work) => {
    const before = oven.task('production');
    work();
    const patch = patchBetween(before, oven.task('production'), { seq: 2, after: 1 });
    if (patch) expect(applyPatch(before, asStored(patch))).toEqual(oven.task('production'));
    return patch;
  };
  const itemId = oven.item('production', 'Insulation').id;
  const edits = [
    ['production', { answers: [{ itemId, value: 'false' }] }],
    ['tester2', { answers: [{ itemId, comment: 'Torn' }] }],
    ['tester2', { answers: [{ itemId, value: null, comment: null }] }],
    ['production', { notes: 'Later' }]
  ];
  for (const [who, body] of edits) expect(patchOf(() => oven.edit(who, 'production', body))).not.toBeNull();
  expect(patchOf(() => oven.photo('production', 'production'))).toBeNull();
  expect(patchOf(() => oven.act('production', 'production', 'fail', 'Torn'))).toBeNull();
});
