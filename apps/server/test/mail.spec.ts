import { randomUUID } from 'node:crypto';
import { refuse } from '@ovens/domain';
import { CopyMailer } from '../src/documents/mail/copy-mailer';
import { Clock } from '../src/shared/clock';
import { FileStore } from '../src/shared/files/file-store';
import { DARKROOMS } from '../src/shared/files/images';
import { Mailer } from '../src/shared/mail/mailer';
import { ok, signature, startServer } from './support';
import { readPdf } from './support/pdf';
import { pdfsIn, startPostOffice } from './support/post-office';

const EMAIL = 'chef@kitchen.example';
const LETTER = { from: EMAIL, to: EMAIL, subject: 'Test', text: 'Test' };

describe('the customer’s copy', () => {
  let office, server;
  const others = [];
  // It is a day ahead, so that nothing is due by the real clock that a server has while it starts.
  let now = Date.now() + 86_400_000;

  /** The servers' clocks move only when a test moves them, so nothing falls due because the machine is slow. */
  const withOurClock = (started) => {
    started.app.get(Clock).now = () => new Date(now).toISOString();
    return started;
  };
  const sendDue = (on = server) => on.app.get(CopyMailer).sendDue();
  const after = (minutes, on = server) => {
    now += minutes * 60_000;
    return sendDue(on);
  };
  async function secondServer() {
    others.push(withOurClock(await startServer(server.env)));
    return others.at(-1);
  }
  async function ready() {
    const oven = await server.oven({}, 'complete');
    await oven.fill('commissioning');
    return oven;
  }
  async function signed(body = {}) {
    const oven = await ready();
    await ok(oven.sign('commissioning', { customerEmail: EMAIL, ...body }));
    return oven;
  }
  const copyOf = async (oven) => (await oven.unit()).customerCopy;
  const toldOf = async (oven, who) => {
    const { items } = await ok((await server.as(who)).get('/notifications'));
    return items.filter(({ unitId, code }) => unitId === oven.id && code.startsWith('copy_')).map(({ code }) => code);
  };

  beforeAll(async () => {
    office = await startPostOffice();
    server = withOurClock(await startServer({ SMTP_URL: `smtp://${office.address}` }));
    await ok(server.admin.patch('/settings', { warrantyMonths: 12, servicePhone: '555 0100' }));
    for (const who of ['production', 'crating', 'shipping', 'accounting', 'dealer', 'technician']) await server.as(who);
  });
  beforeEach(() => void (office.letters.length = 0));
  afterEach(async () => {
    office.mood = 'accepts';
    office.release();
    await Promise.all(others.splice(0).map((other) => other.stop()));
    await sendDue();
  });
  afterAll(() => Promise.all([server.stop(), office.stop()]));

  test('goes once, although the signature is sent twice, two servers look, and one restarts', async () => {
    const [oven, second, technician] = [await ready(), await secondServer(), await server.as('technician')];
    const { id: signatureId } = await oven.photo(
      'commissioning',
      { purpose: 'signature' },
      'technician',
      await signature()
    );
    const { id: taskId, version } = await oven.task('commissioning');
    const body = { taskId, version, signatureId, customerName: 'Chef', customerEmail: ' Chef@Kitchen.example ' };
    const key = { 'idempotency-key': randomUUID() };
    await ok(technician.post('/handovers', body, key));
    await Promise.all([sendDue(), sendDue(second)]);
    await ok(technician.post('/handovers', body, key));
    await server.restart();
    withOurClock(server);
    await Promise.all([after(60), sendDue(second)]);

    expect(office.letters.map(({ to }) => to)).toEqual([[EMAIL]]);
    expect(await copyOf(oven)).toMatchObject({ email: EMAIL, status: 'sent' });
    const { text } = await readPdf(pdfsIn(office.letters[0])[0]);
    expect(text).toMatch(new RegExp(`${oven.serial}.*Warranty until.*555 0100`, 'i'));
  });

  test('has a corrected warranty, with the day that was signed for and the reason', async () => {
    const oven = await signed();
    const correction = { warrantyEndsOn: '2099-03-04', reason: 'The phone’s clock was wrong' };
    await ok(server.admin.post(`/units/${oven.id}/warranty-correction`, correction));
    await sendDue();
    const { text } = await readPdf(pdfsIn(office.letters[0])[0]);
    expect(text).toMatch(/Warranty until.*2099.*Warranty corrected on.*last day was.*became.*2099.*clock was wrong/i);
  });

  test('is one mail for a visit, in the customer’s language, and does not wait for ever for a refused oven', async () => {
    const visit = { groupId: randomUUID(), groupSize: 2, language: 'es' };
    const first = await signed(visit);
    await sendDue();
    expect(office.letters).toEqual([]);
    const second = await signed(visit);
    await sendDue();
    expect(office.letters.map((letter) => pdfsIn(letter).length)).toEqual([2]);
    expect(office.letters[0].raw).toContain(`Certificados del cliente: ${first.serial}, ${second.serial}`);

    const alone = await signed({ groupId: randomUUID(), groupSize: 2 });
    await after(16);
    expect([office.letters.length, (await copyOf(alone)).status]).toEqual([2, 'sent']);
  });

  test('that is refused is told, keeps its address from other roles, and goes once to a corrected one', async () => {
    office.mood = 'refuses';
    const oven = await signed();
    await sendDue();
    const failed = await copyOf(oven);
    expect(failed).toMatchObject({ status: 'failed', problem: expect.stringContaining('No such mailbox') });
    expect([await toldOf(oven, 'technician'), await toldOf(oven, 'admin')]).toEqual([['copy_failed'], ['copy_failed']]);
    const paths = ['/sync', '/units', ...['', '/history', '/changes'].map((end) => `/units/${oven.id}${end}`)];
    for (const who of ['production', 'crating', 'shipping', 'accounting', 'dealer']) {
      const client = await server.as(who);
      for (const path of paths) expect(JSON.stringify(await ok(client.get(path)))).not.toContain('kitchen.example');
    }

    office.mood = 'accepts';
    const again = { customerEmail: 'cook@kitchen.example', replaces: failed.id };
    await ok(server.admin.post(`/units/${oven.id}/customer-copy`, again));
    await sendDue();
    const late = await (await server.as('technician')).post(`/units/${oven.id}/customer-copy`, again);
    expect(late.body.code).toBe('copy_asked');
    await after(60);
    expect(office.letters.map(({ to }) => to)).toEqual([['cook@kitchen.example']]);
  });

  test('that is put off is tried again after a restart, and is given up after a day', async () => {
    office.mood = 'defers';
    const oven = await signed();
    await sendDue();
    expect(await copyOf(oven)).toMatchObject({ status: 'waiting', problem: expect.stringContaining('Try later') });
    await server.restart();
    withOurClock(server);
    office.mood = 'accepts';
    await after(1);
    expect([office.letters.length, (await copyOf(oven)).status]).toEqual([1, 'sent']);

    office.mood = 'defers';
    const unlucky = await signed();
    for (const minutes of [0, 1, 5, 15, 60, 180, 480, 720]) await after(minutes);
    expect(await copyOf(unlucky)).toMatchObject({ status: 'failed', tries: 8 });
  });

  test.each([
    ['the file store', () => jest.spyOn(server.app.get(FileStore), 'get'), refuse('unavailable', {}, 503), 503],
    ['the picture process', () => jest.spyOn(DARKROOMS.ordinary, 'run'), new Error('It could not run'), 500]
  ])('waits while %s is away, and does not go without its signature', async (_part, spy, error, status) => {
    const oven = await signed();
    const reading = spy().mockRejectedValue(error);
    await sendDue();
    const whileAway = [office.letters.length, (await server.admin.get(`/units/${oven.id}/certificate.pdf`)).status];
    reading.mockRestore();
    expect(whileAway).toEqual([0, status]);
    await after(1);
    expect([office.letters.length, (await copyOf(oven)).status]).toEqual([1, 'sent']);
  });

  test('that one server is stalled on is sent by the other, and the first then sends nothing', async () => {
    office.mood = 'stalls';
    const holding = office.holding();
    const oven = await signed();
    const stalled = sendDue();
    await holding;
    office.mood = 'accepts';
    await after(4, await secondServer());
    office.release();
    await stalled;
    expect([office.letters.length, (await copyOf(oven)).status]).toEqual([1, 'sent']);
  });

  test('that a hanging mail server has taken is never sent again, and is called sent once it answers', async () => {
    office.mood = 'hangs';
    const holding = office.holding();
    const oven = await signed();
    const hanging = sendDue();
    await holding;
    expect((await copyOf(oven)).status).toBe('sending');

    // To the second server, this is what a server that died in the middle of a mail looks like.
    office.mood = 'accepts';
    const second = await secondServer();
    await after(11, second);
    await after(600, second);
    expect([(await copyOf(oven)).status, await toldOf(oven, 'technician')]).toEqual(['unsure', ['copy_unsure']]);
    office.release();
    await hanging;
    expect([office.letters.length, (await copyOf(oven)).status]).toEqual([1, 'sent']);
  });

  test.each([
    ['stalls', 'deferred'],
    ['hangs', 'unsure']
  ])('a mail server that %s is given up as %s', async (mood, result) => {
    office.mood = mood;
    const ending = new AbortController();
    const holding = office.holding().then(() => ending.abort());
    const [posting] = await Promise.all([server.app.get(Mailer).send(LETTER, { signal: ending.signal }), holding]);
    expect(posting.result).toBe(result);
  });

  test('takes one address, and nothing that could add another', async () => {
    const oven = await ready();
    for (const customerEmail of ['chef', `${EMAIL}, cook@kitchen.example`, `${EMAIL}\r\nBcc: cook@kitchen.example`]) {
      expect((await oven.sign('commissioning', { customerEmail })).status).toBe(422);
    }
  });
});

test('with no mail server, the signature stands and its copy says that none was sent', async () => {
  const server = await startServer();
  const oven = await server.oven({}, 'complete');
  await oven.fill('commissioning');
  await ok(oven.sign('commissioning', { customerEmail: EMAIL }));
  expect((await oven.unit()).customerCopy.status).toBe('off');
  expect((await server.admin.post(`/units/${oven.id}/customer-copy`, { customerEmail: EMAIL })).body.code).toBe(
    'mail_off'
  );
  await server.stop();
});

test('an exchange with a mail server has a deadline', async () => {
  const office = await startPostOffice();
  office.mood = 'stalls';
  const mailer = new Mailer({ mail: { url: `smtp://${office.address}` } });
  mailer.deadlineMs = 50;
  expect(await mailer.send(LETTER)).toEqual({ result: 'deferred', problem: 'The mail server did not answer in time' });
  await office.stop();
});

describe('the mail server’s password', () => {
  async function sendThrough(options, query = '') {
    const office = await startPostOffice(options);
    const posting = await new Mailer({ mail: { url: `smtp://works:secret@${office.address}${query}` } }).send(LETTER);
    await office.stop();
    return { ...posting, logins: office.logins, letters: office.letters.length };
  }

  test.each(['', '?ignoreTLS=true&requireTLS=false&opportunisticTLS=true'])(
    'is not sent to a server with no STARTTLS (%s)',
    async (query) => {
      expect(await sendThrough({}, query)).toEqual({
        result: 'refused',
        problem: expect.stringContaining('no TLS'),
        logins: [],
        letters: 0
      });
    }
  );

  test('goes over TLS, and only to a server whose certificate is accepted', async () => {
    // The test server warns that its built-in certificate is public.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const withTls = { disabledCommands: [] };
    expect(await sendThrough(withTls)).toMatchObject({ result: 'deferred', logins: [], letters: 0 });
    expect(await sendThrough(withTls, '?tls.rejectUnauthorized=false')).toEqual({
      result: 'sent',
      logins: [{ username: 'works', password: 'secret', secure: true }],
      letters: 1
    });
  });
});
