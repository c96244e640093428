import { blankReport, bodyOf, reportTypingKeyOf } from '../src';
import { factory } from './phone';

async function dock(role = 'dealer') {
  const world = await factory({ dispatched: true });
  const dealer = await world.phone(role, role === 'dealer' ? { dealerId: 'D-1' } : {});
  await dealer.engine.openUnit('u1');
  const task = dealer.task('shipping');
  dealer.files.add('dent');
  const photos = [{ id: 'dent', path: 'dent', name: 'dent.jpg' }];
  const begin = (changes) => dealer.engine.reports.set(task, { ...blankReport('r1', task, 'arrival'), ...changes });
  const unit = () => world.server.store.get('unit', 'u1');
  const change = (type, body) =>
    world.admin.thenSync(world.admin.engine.submit({ type, id: 'u1', unitId: 'u1', body }));
  return { ...world, dealer, task, photos, begin, unit, change };
}

const OVERTAKINGS = [
  ['is sent back', 'sendBack', { note: 'Recall' }],
  ['moves to another dealer', 'editUnit', { dealerId: 'D-2' }]
];

describe.each(OVERTAKINGS)('a report that is begun when its oven %s', (_name, type, body) => {
  it('stays readable with its photo through a restart, and its damage holds the oven once', async () => {
    const { dealer, task, photos, begin, unit, change, stored } = await dock();
    const [item] = task.inspectionItems;
    await begin({ condition: 'damaged', notes: 'Dented door', photos });
    await dealer.engine.drafts.set(`${reportTypingKeyOf(task)}/${item.key}/comment`, { text: 'Label is tor' });
    await change(type, body);
    await dealer.start();
    await dealer.sync();
    await dealer.start();
    await dealer.sync();

    expect(dealer.status.notApplied).toMatchObject([{ title: 'SN-1' }]);
    expect(dealer.unapplied).toMatchObject([
      { edit: { file: { path: 'dent' } }, error: { code: 'report_overtaken' } },
      {
        edit: { command: { body: { notes: 'Dented door', answers: [{ itemId: item.id, comment: 'Label is tor' }] } } },
        error: { code: 'report_overtaken' }
      }
    ]);
    expect([dealer.files.has('dent'), dealer.engine.drafts.keys('report/')]).toEqual([true, []]);
    expect(unit().holds).toMatchObject([{ news: { kind: 'damage', reason: 'Dented door' } }]);
    expect(stored('shipping').attempts.flatMap(({ inspections }) => inspections)).toEqual([]);
  });

  it('holds the oven for a failing answer, although it has no condition and no photo yet', async () => {
    const { dealer, task, begin, unit, change } = await dock();
    const item = task.inspectionItems.find(({ label }) => label.startsWith('Crate is upright'));
    await begin({ answers: [{ itemId: item.id, value: 'false' }] });
    await change(type, body);
    await dealer.sync();
    expect(unit().holds).toMatchObject([{ news: { checks: [item.label] } }]);
  });

  it('holds nothing if it found nothing wrong', async () => {
    const { dealer, begin, unit, change } = await dock();
    await begin({ receiverName: 'Half a na' });
    await change(type, body);
    await dealer.sync();
    expect([dealer.unapplied.length, unit().holds]).toEqual([1, []]);
  });

  it('is dropped if the app closed between filing it and removing its draft', async () => {
    const { dealer, task, begin, change } = await dock();
    await begin({ condition: 'ok', receiverName: 'Receiver' });
    const filed = bodyOf(task, dealer.engine.reports.get(task), []);
    await dealer.thenSync(dealer.engine.submit({ type: 'inspect', id: 'r1', unitId: 'u1', body: filed }));
    await change(type, body);
    await dealer.sync();
    expect([dealer.unapplied, dealer.engine.drafts.keys('report/')]).toEqual([[], []]);
  });
});

it('files an overtaken report on its own shipment when its author sends it, which turns the hold into a case', async () => {
  const { dealer, photos, begin, unit, change, stored } = await dock();
  await begin({ condition: 'damaged', receiverName: 'Receiver', photos });
  await change('sendBack', { note: 'Recall' });
  await dealer.sync();
  await dealer.thenSync(dealer.engine.retry({ lane: 'u1' }));
  expect(dealer.unapplied).toEqual([]);
  expect(stored('shipping').attempts[0].inspections).toMatchObject([{ id: 'r1', attachmentIds: ['dent'] }]);
  expect(unit().holds.map(({ source }) => source)).toEqual(['damage']);
});

it('leaves a draft alone while its shipment stands, even once a colleague has reported on it', async () => {
  const { dealer, admin, task, begin } = await dock();
  await begin({ condition: 'damaged' });
  await admin.thenSync(admin.inspect());
  await dealer.sync();
  expect([dealer.engine.reports.get(task).condition, dealer.unapplied]).toEqual(['damaged', []]);
});

const strokes = [
  [
    { x: 10, y: 10 },
    { x: 300, y: 200 }
  ]
];

it.each([
  ['its own', { receiverName: 'Receiver', strokes }],
  ['its load’s', { signedIn: 'load/1' }]
])('keeps %s drawn signature with an overtaken report, and files the two together', async (_whose, signer) => {
  const { dealer, begin, change, stored } = await dock();
  await dealer.engine.drafts.set('load/1', { receiverName: 'Receiver', strokes });
  await begin({ condition: 'ok', ...signer });
  await change('sendBack', { note: 'Recall' });
  await dealer.sync();
  await dealer.start();
  const [{ edit }] = dealer.unapplied;
  expect(edit.drawn.strokes).toEqual(strokes);

  dealer.files.add('mark');
  await dealer.engine.reports.sign(edit.id, { id: 'mark', path: 'mark', name: 'signature.png' });
  await dealer.thenSync(dealer.engine.retry({ lane: 'u1' }));
  expect(dealer.unapplied).toEqual([]);
  expect(stored('shipping').attempts[0].inspections).toMatchObject([
    { receiverName: 'Receiver', signatureUrl: expect.stringContaining('mark') }
  ]);
});
