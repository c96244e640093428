import { ROUTES } from '@ovens/domain';
import { FakeServer } from '@ovens/fake';
import { AS_APP, goodValue, ok, PASSWORD, queued, startServer } from './support';
import { sendTo } from './support/transport';

const BACKENDS = {
  async fake() {
    const server = new FakeServer();
    const { token } = server.addUser({ email: 'admin@test.example', role: 'admin' });
    return { send: (request, as) => server.send(request, as), token, stop() {} };
  },
  async server() {
    const server = await startServer();
    return { send: sendTo(server), token: server.admin.token, stop: () => server.stop() };
  }
};

describe.each(Object.keys(BACKENDS))('the %s', (name) => {
  let backend, admin, tester, dealer;
  let serials = 0;

  const clientOf =
    (token?) =>
    (line, body?, extra = {}) => {
      const [method, path, search] = line.split(/[ ?]/);
      return backend.send(
        { method, path, query: Object.fromEntries(new URLSearchParams(search)), body, ...extra },
        token
      );
    };
  async function hire(role, dealerId?) {
    const email = `${role}${++serials}@test.example`;
    const { inviteCode: code, id } = await ok(admin('POST /users', { email, name: String(role), role, dealerId }));
    const { token } = await ok(clientOf()('POST /auth/accept-invite', { email, code, password: PASSWORD }));
    return Object.assign(clientOf(token), { id, email });
  }
  const newUnit = (fields = {}) =>
    ok(
      admin('POST /units', {
        serial: `SN-${++serials}`,
        model: 'Deck 2',
        customer: 'Café',
        site: 'Dock St',
        dealerId: 'D-1',
        ...fields
      })
    );
  const task = (unit, stage) => ok(admin(`GET /tasks/${unit.id}~${stage}`));
  const edit = async (unit, stage, body, as = admin) =>
    as(`PATCH /tasks/${unit.id}~${stage}`, { version: (await task(unit, stage)).version, ...body });
  const upload = (as, taskId, name = 'photo.png', fields = {}) =>
    as('POST /attachments', { taskId, ...fields }, { file: { path: name, name } });
  const refusal = async (request) => {
    const { status, body } = await request;
    return `${status} ${body.code}`;
  };

  async function finish(unit, stage, body) {
    const { items } = await task(unit, stage);
    const answers = items
      .filter(({ required }) => required)
      .map((item) => ({ itemId: item.id, value: goodValue(item) }));
    return ok(edit(unit, stage, { answers, ...body }));
  }
  async function dispatched() {
    const unit = await newUnit();
    await finish(unit, 'production', { action: { type: 'pass' } });
    for (const type of ['start', 'confirm']) await finish(unit, 'crating', { action: { type } });
    const dispatch = { shipment: { carrier: 'Freight', trackingNo: 'trk-1' }, action: { type: 'dispatch' } };
    expect((await edit(unit, 'shipping', dispatch)).body.message).toBe('Payment not verified');
    await finish(unit, 'accounting', {
      payment: { invoiceNo: 'I', amount: '8450,75', currency: 'usd' },
      action: { type: 'verify' }
    });
    await finish(unit, 'shipping', dispatch);
    return unit;
  }

  beforeAll(async () => {
    backend = await BACKENDS[name]();
    admin = clientOf(backend.token);
    [tester, dealer] = [await hire('production'), await hire('dealer', 'd-1')];
  });
  afterAll(() => backend.stop());

  it('signs in, out and never tells who has an account', async () => {
    const login = (email, password) => clientOf()('POST /auth/login', { email, password });
    expect(await login(tester.email, 'wrong')).toEqual(await login('stranger@test.example', 'wrong'));
    const { status, body } = await login(` ${tester.email.toUpperCase()} `, PASSWORD);
    expect([status, body.profile]).toEqual([
      200,
      {
        id: tester.id,
        email: tester.email,
        name: 'production',
        role: 'production',
        dealerId: null,
        active: true,
        pushToken: null
      }
    ]);
    const phone = clientOf(body.token);
    expect(await ok(phone('PATCH /me', { pushToken: 'abc', role: 'admin' }))).toMatchObject({
      pushToken: 'abc',
      role: 'production'
    });
    await ok(phone('POST /auth/logout', {}));
    expect([await refusal(phone('GET /me')), (await ok(tester('GET /me'))).pushToken]).toEqual([
      '401 unauthorized',
      null
    ]);
  });

  it('makes a unit with its Production task, and refuses bad input by field', async () => {
    const unit = await newUnit({ serial: 'Été-1' });
    expect((await ok(tester(`GET /tasks?unitId=${unit.id}`))).items).toMatchObject([
      { serial: 'Été-1', stage: 'production', status: 'pending' }
    ]);
    expect((await ok(tester('GET /units?serial=ete'))).items).toEqual([unit]);
    expect((await ok(tester('GET /notifications'))).items[0].message).toBe('Été-1 is in the Production queue');
    const body = { serial: ' éTÉ-1 ', model: 'M', customer: 'C', site: 'S' };
    expect(await refusal(admin('POST /units', body))).toBe('422 serial_taken');
    expect((await admin('POST /units', { ...body, site: ' ' })).body.issues).toMatchObject([
      { field: 'site', message: 'Site is required' }
    ]);
    expect(await refusal(tester('POST /units', body))).toBe('403 forbidden');
    await ok(admin(`DELETE /units/${unit.id}`));
    expect(await refusal(admin(`GET /units/${unit.id}`))).toBe('404 not_found');
  });

  it('answers a stale version with the winner, and a repeated key with its first reply', async () => {
    const unit = await newUnit();
    const send = (notes, key) =>
      tester(`PATCH /tasks/${unit.id}~production`, { version: 1, notes }, { headers: { 'idempotency-key': key } });
    const first = await send('One', 'a');
    expect(await send('One', 'a')).toEqual(first);
    expect(await refusal(send('Two', 'a'))).toBe('422 key_reused');
    expect(await send('Two', 'b')).toMatchObject({
      status: 409,
      body: { current: { notes: 'One', version: 2 }, changedBy: { id: tester.id } }
    });
  });

  it('holds the gate, and holds the unit for a late Fail', async () => {
    const unit = await newUnit();
    expect((await edit(unit, 'production', { action: { type: 'pass' } })).body.blockers).toHaveLength(6);
    await finish(unit, 'production', { action: { type: 'pass' } });
    expect(
      await refusal(edit(unit, 'production', { version: 1, action: { type: 'fail', reason: 'Leak' } }, tester))
    ).toBe('409 stale');
    const [hold] = (await ok(admin(`GET /units/${unit.id}`))).holds;
    expect(await ok(admin(`POST /holds/${hold.id}/release`, { note: 'Retested' }))).toMatchObject({
      released: { note: 'Retested' }
    });
    expect((await ok(tester(`GET /units/${unit.id}/history?limit=2`))).items.map(({ code }) => code)).toEqual([
      'released',
      'held'
    ]);
  });

  it('merges answers by item, and applies those that do not clash', async () => {
    const unit = await newUnit();
    const { id, items } = await task(unit, 'production');
    const answer = (as, answers, extra?) => as(`PATCH /tasks/${id}/items`, { answers }, extra);
    const to = (at, value, was = null) => ({ itemId: items[at].id, value, was });
    await ok(answer(admin, [to(1, '0.05')]));
    expect(await ok(answer(tester, [to(0, 'true')]))).toMatchObject({ version: 3 });

    const partly = () =>
      answer(tester, [to(1, '0.02'), to(2, 'true'), to(3, 'maybe')], { headers: queued(undefined, 'part') });
    for (const { status, body } of [await partly(), await partly()]) {
      expect([status, body.items[0].value, body.issues.map(({ field }) => field)]).toEqual([
        409,
        '0.05',
        ['answers[0].was', 'answers[2].value']
      ]);
      expect(body.changes.map(({ kind }) => kind)).toEqual(['checklist', 'unit', 'task', 'dashboard']);
    }
    expect((await task(unit, 'production')).items.slice(0, 4).map(({ value }) => value)).toEqual([
      'true',
      '0.05',
      'true',
      null
    ]);
    expect(await ok(tester('POST /sync/receipts', { keys: ['part'] }))).toEqual({ known: ['part'] });
  });

  it('gives an app packed tasks, and a patch for an answer to the task that it holds', async () => {
    const unit = await newUnit();
    const { id, items } = await task(unit, 'production');
    const kindsIn = ({ changes }) => changes.map(({ kind }) => kind);
    const { changes } = await ok(tester(`GET /units/${unit.id}/changes`, undefined, { headers: AS_APP }));
    expect([kindsIn({ changes }), changes[2].record.items]).toEqual([
      ['checklist', 'unit', 'task'],
      { checklist: changes[0].id }
    ]);

    const answer = (at, seq) =>
      ok(
        tester(
          `PATCH /tasks/${id}/items`,
          { answers: [{ itemId: items[at].id, value: 'true', was: null }] },
          { headers: queued(seq) }
        )
      );
    const first = await answer(0, changes[2].seq);
    const second = await answer(2, first.patch.seq);
    expect([kindsIn(first), kindsIn(second), second.patch.after]).toEqual([['unit', 'dashboard'], [], first.patch.seq]);
    const behind = await answer(3, first.patch.seq);
    expect([kindsIn(behind).slice(0, 3), behind.patch]).toEqual([['checklist', 'unit', 'task'], undefined]);
  });

  it('saves the fields of a recipe that nobody else changed', async () => {
    const { id } = await ok(admin('POST /recipes', { title: 'Focaccia', model: 'Other', tempC: 230, minutes: 20 }));
    await ok(admin(`PATCH /recipes/${id}`, { tempC: 240, was: { tempC: 230 } }));
    const edit = { tempC: 220, minutes: 25, was: { tempC: 230, minutes: 20 } };
    const { status, body } = await admin(`PATCH /recipes/${id}`, edit, { headers: queued() });
    expect([status, body.fields, body.changes[0].record]).toMatchObject([409, ['tempC'], { tempC: 240, minutes: 25 }]);
    await ok(admin(`DELETE /recipes/${id}`));
  });

  it('holds the unit for bad news that is told, or is refused for a role or for the app’s age', async () => {
    const [told, forbidden, outdated] = [await newUnit(), await newUnit(), await newUnit()];
    const leaver = await hire('production');
    await ok(admin(`PATCH /users/${leaver.id}`, { role: null }));
    const report = { unitId: told.id, kind: 'fail', stage: 'production', attempt: 1, reason: 'Leak' };
    const headers = { 'x-protocol': '9', 'x-epoch': 'old' };
    expect(
      await leaver('POST /bad-news', { reports: [report, { ...report, unitId: 'unknown' }] }, { headers })
    ).toEqual({ status: 200, body: {} });

    const fail = (as, unit, extra?) =>
      as(`PATCH /tasks/${unit.id}~production`, { version: 1, action: { type: 'fail', reason: 'Leak' } }, extra);
    expect(await refusal(fail(leaver, forbidden))).toBe('403 forbidden');
    expect(await refusal(fail(tester, outdated, { headers: { prefer: 'return=changes' } }))).toBe('426 update_needed');
    for (const { id } of [told, forbidden, outdated]) {
      expect((await ok(admin(`GET /units/${id}`))).holds).toMatchObject([{ news: { kind: 'fail', reason: 'Leak' } }]);
    }
  });

  it('says why a session ended, unless its owner signed out', async () => {
    const [leaver, forgetful, careful, tidy] = [
      await hire('crating'),
      await hire('crating'),
      await hire('crating'),
      await hire('crating')
    ];
    await ok(admin(`PATCH /users/${leaver.id}`, { active: false }));
    await ok(admin(`PATCH /users/${leaver.id}`, { active: true }));
    await ok(admin(`POST /users/${forgetful.id}/reset`, {}));
    const { token } = await ok(clientOf()('POST /auth/login', { email: careful.email, password: PASSWORD }));
    await ok(clientOf(token)('POST /me/password', { currentPassword: PASSWORD, password: 'another-password' }));
    await ok(tidy('POST /auth/logout', {}));
    const replies = await Promise.all([leaver, forgetful, careful, tidy].map((phone) => phone('GET /me')));
    expect(replies.map(({ status, body }) => `${status} ${body.params?.because}`)).toEqual([
      '401 deactivated',
      '401 reset',
      '401 password_changed',
      '401 undefined'
    ]);
  });

  it('takes an oven through inspection to sign-off', async () => {
    const unit = await dispatched();
    const taskId = `${unit.id}~shipping`;
    const { id, url } = await ok(upload(dealer, taskId));
    expect(url).toBe(`/attachments/${id}`);
    const report = await ok(
      dealer('POST /inspections', { taskId, condition: 'damaged', receiverName: 'R', attachmentIds: [id] })
    );
    expect(report.photoUrls).toEqual([url]);
    await ok(admin(`POST /inspections/${report.id}/decision`, { decision: 'accept', note: 'Small' }));
    await finish(unit, 'installation', { action: { type: 'complete' } });
    const { id: signed, version } = await finish(unit, 'commissioning', {});
    const sign = async (file) =>
      admin('POST /handovers', { taskId: signed, version, signatureId: (await ok(upload(admin, signed, file))).id });
    expect(await refusal(sign('blank.png'))).toBe('422 no_ink');
    expect((await ok(sign('signed.png'))).customerName).toBe('Café');
    expect((await ok(admin('GET /dashboard'))).stages.at(-1)).toEqual({
      stage: 'commissioning',
      pending: 0,
      in_progress: 0,
      approved: 1,
      rejected: 0
    });
  });

  it("pulls a dealer's scope, and a removal when a unit leaves it", async () => {
    const unit = await dispatched();
    const first = await ok(dealer('GET /sync'));
    const about = ({ changes }) =>
      changes.filter(({ id }) => id.startsWith(unit.id)).map(({ kind, record }) => `${kind} ${record && 'kept'}`);
    expect([first.reset, about(first)]).toEqual([true, ['unit kept', 'task kept']]);
    expect(JSON.stringify(first)).not.toContain('8450');
    await ok(admin(`PATCH /units/${unit.id}`, { dealerId: 'D-2' }));
    const next = await ok(dealer(`GET /sync?cursor=${encodeURIComponent(first.cursor)}`));
    expect([next.reset, about(next)]).toEqual([false, ['unit null']]);
    expect(await refusal(dealer(`GET /tasks/${unit.id}~shipping`))).toBe('404 not_found');
  });

  it('keeps maintenance for its author, and finds recipes by title, model or serial', async () => {
    const unit = await newUnit({ model: 'Dome', serial: 'DOME-9' });
    const entry = await ok(admin('POST /maintenance', { unitId: unit.id, date: '2026-01-31', work: 'Greased' }));
    expect(await refusal(tester(`DELETE /maintenance/${entry.id}`))).toBe('403 forbidden');
    expect(await refusal(admin(`PATCH /maintenance/${entry.id}`, { version: 7, work: 'X' }))).toBe('409 stale');
    expect((await ok(tester(`GET /maintenance?unitId=${unit.id}`))).items).toEqual([entry]);
    const recipe = await ok(
      admin('POST /recipes', { title: 'Neapolitan bake', model: 'dome', tempC: 450, minutes: 1.5 })
    );
    for (const query of ['q=neapol', 'q=DOME', 'q=me-9', `unitId=${unit.id}`])
      expect((await ok(tester(`GET /recipes?${query}`))).items).toEqual([recipe]);
  });

  it('gives new tasks the closest template, and shows an account with no role nothing', async () => {
    const items = [{ label: 'Only', kind: 'bool', required: true }];
    expect(await ok(admin('PUT /templates/production?model=Mini&fuel=electric', { items }))).toMatchObject({
      revision: 1
    });
    expect((await task(await newUnit({ model: 'MINI', fuel: 'electric' }), 'production')).items).toMatchObject(items);
    const nobody = await hire(null);
    expect([await refusal(nobody('GET /units')), (await ok(nobody('GET /sync'))).changes]).toEqual([
      '403 forbidden',
      []
    ]);
  });

  it('asks for a fuel once the model has had one, and takes a missing one from the tester', async () => {
    const earlier = await newUnit({ model: 'Rack 5' });
    const gas = await newUnit({ model: 'Rack 5', fuel: 'propane' });
    const plain = { serial: 'NO-FUEL', model: 'rack 5', customer: 'Café', site: 'Dock St' };
    expect(await refusal(admin('POST /units', plain))).toBe('422 fuel_required');
    expect(await refusal(admin(`PATCH /units/${gas.id}`, { fuel: null }))).toBe('422 fuel_required');
    expect((await ok(admin('GET /units/choices'))).modelsWithFuel).toContain('Rack 5');
    await finish(earlier, 'production', {});
    expect(await refusal(edit(earlier, 'production', { action: { type: 'pass' } }))).toBe('422 fuel_unknown');
    await ok(tester(`POST /units/${earlier.id}/fuel`, { fuel: 'natural' }));
    expect((await task(earlier, 'production')).template.id).toBe('production-natural');
    // Once no unit of the model has a fuel, as after a mistake is deleted, the plain form works again.
    for (const { id } of [earlier, gas]) await ok(admin(`DELETE /units/${id}`));
    await ok(admin('POST /units', plain));
  });

  it('keeps each revision, and moves to the newest only the tests not yet begun', async () => {
    const [seal, leak] = ['Seal', 'Leak'].map((label) => ({ label, kind: 'bool', required: true }));
    const save = (body) => ok(admin('PUT /templates/production?model=Slim', body));
    await save({ items: [seal, leak] });
    const [blank, begun] = [await newUnit({ model: 'Slim' }), await newUnit({ model: 'Slim' })];
    await finish(begun, 'production', {});
    const { items } = await task(blank, 'production');
    await save({ items: [{ ...seal, help: 'All round' }], reason: 'Audit finding' });

    const first = await ok(admin('GET /templates/production/revisions?model=slim&limit=1'));
    const second = await ok(admin(`GET /templates/production/revisions?model=slim&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items]).toMatchObject([
      { revision: 2, reason: 'Audit finding', itemCount: 1, by: { id: expect.any(String) } },
      { revision: 1, reason: null }
    ]);
    expect((await ok(admin('GET /templates/production/revisions/2?model=Slim'))).changes).toMatchObject([
      { is: 'changed', fields: ['help'] },
      { is: 'removed', item: leak }
    ]);
    expect(await refusal(admin('GET /templates/production/revisions/3?model=Slim'))).toBe('404 not_found');
    expect(JSON.stringify(await ok(tester('GET /templates/production?model=Slim')))).not.toContain('Audit finding');

    expect(await ok(admin('GET /templates/outdated-tests'))).toEqual({ count: 1 });
    for (const count of [1, 0]) expect(await ok(admin('POST /templates/outdated-tests/move', {}))).toEqual({ count });
    expect((await task(begun, 'production')).template.revision).toBe(1);
    // Answers that were on their way: one lands, and a No to the check that has gone holds the oven.
    const answers = items.map(({ id, label }) => ({ itemId: id, value: String(label === 'Seal'), was: null }));
    expect(await refusal(tester(`PATCH /tasks/${blank.id}~production/items`, { answers }))).toBe('422 unknown_item');
    expect(await task(blank, 'production')).toMatchObject({ template: { revision: 2 }, items: [{ value: 'true' }] });
    expect((await ok(admin(`GET /units/${blank.id}`))).holds).toMatchObject([{ news: { answer: { label: 'Leak' } } }]);
  });

  it('keeps the instrument register, and finds ovens by instrument', async () => {
    const unit = await newUnit({ model: 'Gas 1', fuel: 'natural' });
    const { id: itemId } = (await task(unit, 'production')).items.find(({ use }) => use === 'instruments');
    await ok(edit(unit, 'production', { answers: [{ itemId, value: 'Meter:DMM-7, Testo 87' }] }));
    const body = { tag: 'DMM-7', name: 'Multimeter', dueOn: '2999-01-01' };
    const { id } = await ok(admin('POST /instruments', body));
    expect(await refusal(admin('POST /instruments', body))).toBe('422 tag_taken');
    await ok(admin(`PATCH /instruments/${id}`, { name: 'Meter' }));
    expect((await ok(tester('GET /instruments'))).items).toMatchObject([{ ...body, name: 'Meter', version: 2 }]);
    const found = async (tag) => (await ok(tester(`GET /units?instrument=${tag}`))).items.map(({ serial }) => serial);
    expect([await found('dmm-7'), await found('DMM')]).toEqual([[unit.serial], []]);
  });

  it('serves every route that the app needs to work offline', async () => {
    const serverOnly =
      /\.(pdf|csv)$|\/(quality|deliveries|events|connect|auth\/setup|(units|templates\/:stage)\/import)/;
    const guarded = Object.entries(ROUTES).filter(
      ([route, audience]) => audience !== 'public' && !serverOnly.test(route)
    );
    for (const [route] of guarded)
      expect([route, await refusal(clientOf()(route.replace(/:\w+/g, 'x')))]).toEqual([route, '401 unauthorized']);
  });
});
