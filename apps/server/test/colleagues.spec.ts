// Two people on one oven, and phones that arrive late, as the server meets them.
import { randomUUID } from 'node:crypto';
import { sayHold } from '@ovens/domain';
import { goodValue, liveThrough, ok, queued, startServer, TaskOnPhone } from './support';
import { readPdf } from './support/pdf';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const LEAK = 'no leak';
const MANIFOLD = 'Manifold';

const open = (oven, stage, who?) => TaskOnPhone.open(server, oven, stage, who);
const both = async (oven) => [await open(oven, 'production'), await open(oven, 'production', 'tester2')];
const gasOven = (step?) => server.oven({ fuel: 'natural' }, step);
const holdsOn = async (oven) => (await oven.unit()).holds;
const outcome = ({ status, body }) => [status, ...(body.blockers ?? []).map(({ code }) => code)];
const toldAdmins = async (oven) =>
  (await server.admin.all('/notifications')).filter(({ unitId }) => unitId === oven.id).map(({ code }) => code);
const hire = (account) => server.as(`hired-${randomUUID()}`, account);
const release = (hold) => ok(server.admin.post(`/holds/${hold.id}/release`, { note: 'Checked' }));

async function readyToPass() {
  const oven = await gasOven();
  await oven.fill('production');
  return oven;
}

describe('answers', () => {
  test('two people who answer different halves of one list both keep their work', async () => {
    const oven = await gasOven();
    const phones = await both(oven);
    const send = (item, at) => ok(phones[at % 2].send([phones[at % 2].answerTo(item, goodValue(item))]));
    await Promise.all(phones[0].untimed.map(send));
    const { untimed: items, task } = await phones[0].look();
    expect(items.map(({ doneBy }) => doneBy.name)).toEqual(items.map((_, at) => (at % 2 ? 'tester2' : 'production')));
    expect([items.length, task.version]).toEqual([28, 29]);
  });

  test('a No lands although a colleague answered another item meanwhile, and stops their Pass', async () => {
    const [a, b] = await both(await readyToPass());
    await ok(b.answer(MANIFOLD, '3.4'));
    await ok(a.answer(LEAK, 'false'));
    expect((await b.act('pass')).status).toBe(409);
    expect(outcome(await (await b.look()).act('pass'))).toEqual([422, 'item_failed']);
  });

  test('only the answer that clashed is refused, with the rival’s value, and a repeat says the same', async () => {
    const oven = await gasOven();
    const [a, b] = await both(oven);
    await ok(b.answer(MANIFOLD, '3.4'));
    const answers = [a.answerTo(a.item(LEAK), 'true'), a.answerTo(a.item(MANIFOLD), '3.5')];
    const send = () => a.send(answers, queued(a.seq, 'clash'));
    const [first, repeat] = [await send(), await send()];
    expect(first).toMatchObject({
      status: 409,
      body: { changedBy: { name: 'tester2' }, items: [{ value: '3.4' }], issues: [{ field: 'answers[1].was' }] }
    });
    expect(repeat.body.issues).toEqual(first.body.issues);
    expect(first.body.changes.find(({ kind }) => kind === 'task').record.version).toBe(3);
    await a.look();
    expect([a.item(LEAK).value, a.item(MANIFOLD).value, a.task.version]).toEqual(['true', '3.4', 3]);
    expect(await ok(a.client.post('/sync/receipts', { keys: ['clash'] }))).toEqual({ known: ['clash'] });
  });

  test('an older reading that is sent again does not replace a newer one', async () => {
    const a = await open(await gasOven(), 'production');
    const older = a.answerTo(a.item(MANIFOLD), '3.5');
    await ok(a.answer(MANIFOLD, '4.2'));
    expect((await a.send([older])).status).toBe(409);
    expect((await a.look()).item(MANIFOLD)).toMatchObject({ value: '4.2', outOfRange: true });
  });

  test('when the fuel was corrected meanwhile, what still applies is saved, and a failure that does not holds', async () => {
    const oven = await gasOven();
    const a = await open(oven, 'production');
    await ok(server.admin.patch(`/units/${oven.id}`, { fuel: 'electric' }));
    const kept = (await oven.task('production')).items.filter(({ id }) => a.untimed.some((item) => item.id === id));
    const answers = a.untimed.map((item) => a.answerTo(item, item === a.item(LEAK) ? 'false' : goodValue(item)));
    const { status, body } = await a.send(answers);
    const answered = (await oven.task('production')).items.filter(({ value }) => value !== null);
    expect([status, body.issues.length, answered.length]).toEqual([422, 28 - kept.length, kept.length]);
    expect(kept.length).toBeGreaterThan(5);
    expect(await holdsOn(oven)).toMatchObject([{ news: { answer: { label: a.item(LEAK).label, value: 'false' } } }]);
  });
});

describe('verdicts', () => {
  test('a colleague’s reading and comment are seen before a Pass goes through', async () => {
    const oven = await readyToPass();
    const [a, b] = await both(oven);
    await ok(b.answer(MANIFOLD, '3.7', { comment: 'Smell of gas' }));
    expect(await a.act('pass')).toMatchObject({ status: 409, body: { changedBy: { name: 'tester2' } } });
    await a.look();
    await ok(a.send([{ itemId: a.item(MANIFOLD).id, comment: 'It was the next bench' }]));
    await ok((await a.look()).act('pass'));
    const { text } = await readPdf(await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`)));
    expect(text).toContain('Comment by tester2: Smell of gas Comment by production: It was the next bench');
  });

  test('a Pass made offline does not replace a No that came since', async () => {
    const oven = await readyToPass();
    const [a, b] = await both(oven);
    await ok(b.answer(LEAK, 'false'));
    expect([(await a.answer(LEAK, 'true')).status, (await a.act('pass')).status]).toEqual([409, 409]);
    expect([(await a.look()).item(LEAK).value, a.task.status]).toEqual(['false', 'in_progress']);
  });

  test('a Verify made offline meets a colleague’s rejection, which comes with the refusal', async () => {
    const oven = await server.oven({}, 'confirm');
    await ok(oven.edit('accounting', { payment: { invoiceNo: 'I', amount: '10', currency: 'USD' } }));
    const late = await open(oven, 'accounting');
    await ok((await open(oven, 'accounting', 'admin')).act('reject', 'Cheque bounced'));
    const { status, body } = await late.act('verify');
    const { record } = body.changes.find(({ kind }) => kind === 'task');
    expect([status, record.status, record.reason]).toEqual([409, 'rejected', 'Cheque bounced']);
  });

  test('no handover while commissioning has a leak, or is stopped as unsafe', async () => {
    const oven = await gasOven('complete');
    const handOver = async () => outcome(await (await (await open(oven, 'installation')).sign())());
    const commissioning = await open(oven, 'commissioning');
    await ok(commissioning.answer('leak', 'false'));
    expect(await handOver()).toEqual([422, 'stage_failing']);
    await ok((await commissioning.look()).answer('leak', 'true'));
    await ok(commissioning.act('stop', 'Unsafe flue'));
    expect(await handOver()).toEqual([422, 'stage_stopped']);
  });

  test('a signature taken behind a hold stands once it is released, although an open item was closed since', async () => {
    const oven = await gasOven('complete');
    const phone = await open(oven, 'installation');
    const point = await ok(phone.client.post(`/units/${oven.id}/open-items`, { text: 'Trim to fit' }));
    const send = await phone.sign();
    const hold = await oven.hold();
    expect(outcome(await send())).toEqual([422, 'on_hold']);
    await ok(phone.client.post(`/units/${oven.id}/open-items/${point.id}/close`, { note: 'Fitted' }));
    await release(hold);
    await ok(send());
    expect((await oven.task('installation')).handover.statement.openItems).toEqual(['Trim to fit']);
  });

  test('an OK report on the first shipment does not verify the second', async () => {
    const oven = await liveThrough(server, 4);
    const { client, task } = await open(oven, 'shipping', 'dealer');
    await ok(server.admin.post(`/units/${oven.id}/send-back`, { note: 'Wrong jets' }));
    await oven.upTo('confirm');
    await ok(
      oven.edit('shipping', { shipment: { carrier: 'Other', trackingNo: 'TRK2222' }, action: { type: 'dispatch' } })
    );
    const report = { taskId: task.id, attempt: task.attempt, condition: 'ok', receiverName: 'Receiver' };
    await ok(client.post('/inspections', report, queued()));
    const { attempts, inspections, shipment } = await oven.task('shipping');
    expect([attempts[0].inspections.length, inspections, shipment.deliveryStatus]).toEqual([1, [], 'dispatched']);
  });
});

describe('bad news', () => {
  test('a failing reading that a colleague’s Pass overtook holds the unit, in words, once', async () => {
    const oven = await readyToPass();
    const [a, b] = await both(oven);
    await ok(b.act('pass'));
    const answer = a.answerTo(a.item(MANIFOLD), '9');
    expect(await ok(a.tell(a.newsOf(MANIFOLD, '9', { doneAt: answer.doneAt, following: true })))).toEqual({});
    expect((await a.send([answer])).status).toBe(422);
    const holds = await holdsOn(oven);
    expect([holds.length, await toldAdmins(oven)]).toEqual([1, ['held']]);
    expect(sayHold(holds[0], 'es')).not.toBe(sayHold(holds[0]));
    const { text } = await readPdf(await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`)));
    expect(text).toContain(`production found a failure in Production. ${a.item(MANIFOLD).label}: 9 in WC`);
  });

  test('news that is about to land stops the gate quietly, leaves no trace, and may come again', async () => {
    const oven = await readyToPass();
    const [a, b] = await both(oven);
    const news = a.newsOf(LEAK, 'false', { following: true });
    await ok(a.tell(news));
    expect([await holdsOn(oven), await toldAdmins(oven)]).toMatchObject([[{ quiet: true }], []]);
    expect(outcome(await b.act('pass'))).toEqual([422, 'on_hold']);
    await ok(a.answer(LEAK, 'false'));
    expect(await oven.unit()).toMatchObject({ holds: [], releasedHolds: [] });

    await ok((await a.look()).answer(LEAK, 'true'));
    await ok(a.tell({ ...news, following: false }));
    const [hold] = await holdsOn(oven);
    expect((await release(hold)).released.note).toBe('Checked');
  });

  test.each([{ role: 'crating' }, { role: 'dealer', dealerId: 'D-9' }, { role: null }])(
    'a Fail holds the unit although its author has become %j, whether it is told or refused',
    async (access) => {
      const tester = await hire({ role: 'production' });
      const [told, refused] = [await readyToPass(), await readyToPass()];
      await ok(server.admin.patch(`/users/${tester.profile.id}`, access));
      const report = { unitId: told.id, kind: 'fail', stage: 'production', attempt: 1, reason: 'Leak' };
      await ok(tester.post('/bad-news', { reports: [report] }));
      const fail = { version: 2, action: { type: 'fail', reason: 'Leak' } };
      const { status, body } = await tester.patch(`/tasks/${refused.taskId('production')}`, fail, queued());
      expect([status, body.changes]).toEqual([403, undefined]);
      for (const oven of [told, refused])
        expect(outcome(await oven.act('production', 'pass'))).toEqual([422, 'on_hold']);
    }
  );

  test('behind a hold, a leak and a stop in commissioning reach the admins, and releasing that hold is not enough', async () => {
    const oven = await gasOven('deliver');
    await oven.fill('installation');
    const [installation, commissioning] = [await open(oven, 'installation'), await open(oven, 'commissioning')];
    const hold = await oven.hold();
    const stop = { unitId: oven.id, kind: 'stop', stage: 'commissioning', attempt: 1, reason: 'Unsafe' };
    await ok(commissioning.tell(commissioning.newsOf('leak', 'false'), stop));
    expect(outcome(await installation.act('complete'))[1]).toBe('on_hold');
    const details = (await server.admin.all('/notifications')).map(({ detail }) => detail);
    expect(details).toEqual(
      expect.arrayContaining([expect.stringMatching(/leak.*No/), expect.stringMatching(/Unsafe/)])
    );
    await release(hold);
    expect(outcome(await oven.act('installation', 'complete', undefined, 'technician2'))).toEqual([
      422,
      'on_hold',
      'on_hold'
    ]);
  });

  test('Cannot proceed on an oven that is still on its way tells the admins now', async () => {
    const oven = await gasOven('dispatch');
    expect((await oven.act('installation', 'stop', 'No extraction')).body.code).toBe('not_reached');
    expect([await holdsOn(oven), await toldAdmins(oven)]).toMatchObject([[{ news: { kind: 'stop' } }], ['held']]);
  });

  test('damage from a dealer whose oven has moved on holds it, whether it is told or refused', async () => {
    const dealer = await server.as('dealer');
    const [told, refused] = [await gasOven('dispatch'), await gasOven('dispatch')];
    for (const { id } of [told, refused]) await ok(server.admin.patch(`/units/${id}`, { dealerId: 'D-2' }));
    const report = {
      unitId: told.id,
      kind: 'damage',
      stage: 'shipping',
      attempt: 1,
      inspectionId: 'i-1',
      reason: 'Dent'
    };
    await ok(dealer.post('/bad-news', { reports: [report] }));
    const body = { taskId: refused.taskId('shipping'), condition: 'damaged', receiverName: 'R', notes: 'Dent' };
    const reply = await dealer.post('/inspections', { ...body, attachmentIds: ['unsent'] }, queued());
    expect([reply.status, reply.body.changes]).toEqual([404, undefined]);
    for (const oven of [told, refused])
      expect(await holdsOn(oven)).toMatchObject([{ reason: 'Damaged on delivery. Dent' }]);
  });

  test('someone who never had the oven holds nothing, and cannot tell it from one that does not exist', async () => {
    const oven = await gasOven('dispatch');
    for (const who of ['dealer2', 'nobody']) {
      const client = await server.as(who);
      for (const unitId of [oven.id, 'unknown']) {
        const reports = ['damage', 'fail'].map((kind) => ({
          unitId,
          kind,
          stage: 'shipping',
          attempt: 1,
          reason: 'X'
        }));
        expect(await client.post('/bad-news', { reports })).toMatchObject({ status: 200, body: {} });
      }
      const fail = { version: 1, action: { type: 'fail', reason: 'X' } };
      expect((await client.patch(`/tasks/${oven.taskId('production')}`, fail)).status).toBe(403);
    }
    expect(await holdsOn(oven)).toEqual([]);
  });

  test('it is taken from an app of any age, and from before a restore', async () => {
    const oven = await gasOven();
    const a = await open(oven, 'production');
    await ok(
      a.client.post('/bad-news', { reports: [a.newsOf(LEAK, 'false')] }, { 'x-protocol': '9', 'x-epoch': 'old' })
    );
    expect(await holdsOn(oven)).toHaveLength(1);
  });
});

describe('an app that the server cannot serve', () => {
  test('with another number, it is told to update on every route', async () => {
    const replies = [
      server.admin.get('/sync', { 'x-protocol': '3' }),
      server.admin.get('/events', { 'x-protocol': '1' }),
      server.anonymous.post('/auth/login', {}, { 'x-protocol': 'two' })
    ];
    for (const reply of replies) expect(await reply).toMatchObject({ status: 426, body: { code: 'update_needed' } });
  });

  test('the queue of 1.0.0 waits with its key unused, and its bad news holds the unit meanwhile', async () => {
    const oven = await gasOven();
    const a = await open(oven, 'production');
    const { was, ...answer } = a.answerTo(a.item(LEAK), 'false');
    const send = (headers) => a.client.patch(`/tasks/${a.task.id}`, { version: 1, answers: [answer] }, headers);
    const { 'x-protocol': protocol, ...old } = queued(undefined, 'from-1.0.0');
    expect([(await send(old)).status, (await send(old)).status]).toEqual([426, 426]);
    expect([(await a.look()).item(LEAK).value, a.unit.holds.length]).toEqual([null, 1]);

    await ok(send({ ...old, 'x-protocol': protocol }));
    expect([(await a.look()).item(LEAK).value, a.unit.holds]).toEqual(['false', []]);
  });
});
