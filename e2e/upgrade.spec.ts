import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { HEADERS, PROTOCOL } from '@ovens/domain';
import { ok, Phone, until, WEB_DIR, withFactory } from './support';

/** `scripts/build-release.mjs` makes this. */
const FIRST_RELEASE = resolve(__dirname, '../.cache/releases/1.0.0');
const served = mkdtempSync(join(tmpdir(), 'ovens-web-'));

function serve(build) {
  rmSync(served, { recursive: true, force: true });
  cpSync(build, served, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
}
beforeEach(() => serve(WEB_DIR));
afterAll(() => rmSync(served, { recursive: true }));
const factory = withFactory({ env: { WEB_DIR: served } });

const isControlled = ({ page }) => until(() => page.evaluate(() => navigator.serviceWorker.controller !== null));
const itemIn = (task, label) => task.items.find((item) => item.label.includes(label));

/** Runs `work`, and waits until the page has loaded this many times. */
async function loads({ page }, times, work) {
  let count = 0;
  page.on('load', () => count++);
  await work();
  await until(() => count >= times, 'the page to load');
}

describe('the web app of 1.0.0, open against this server', () => {
  async function oldPhoneOf(who, path) {
    serve(FIRST_RELEASE);
    const { profile } = await factory.server.as(who);
    const phone = await factory.blankPhone();
    await phone.signIn(profile.email);
    await phone.seesButton(/^\w+: Pending/);
    await phone.synced();
    await isControlled(phone);
    await phone.go(path);
    await phone.synced();
    return phone;
  }

  it('keeps its answers, photo and typing, holds the oven that failed, and is updated in every tab', async () => {
    const good = await factory.server.oven({ serial: 'SN-1' });
    const leaking = await factory.server.oven({ serial: 'SN-2' });
    const tester = await oldPhoneOf('production', `/task/${good.taskId('production')}`);
    await tester.answer('Data plate', 'Yes');
    await tester.reading('Earth bond', '0.05');
    await tester.addPhotos(tester.page.locator('body'));
    const other = new Phone(await tester.page.context().newPage(), factory.server);
    await other.go(`/task/${leaking.taskId('production')}`);
    await other.sees('SN-2');
    await other.answer('Heat system', 'No');
    await until(async () => (await leaking.unit()).holds.length > 0, 'the hold');
    await tester.type(/^Oven temperature/, '26');
    await tester.seesButton('4 edits waiting to sync');
    expect((await good.task('production')).progress).toBe(0);

    // A browser looks for a new worker by itself once a day. 1.0.0 never asks it to.
    serve(WEB_DIR);
    const lookForUpdate = () => void navigator.serviceWorker.ready.then((registration) => registration.update());
    await loads(other, 1, () => loads(tester, 1, () => tester.page.evaluate(lookForUpdate)));

    for (const tab of [tester, other]) await tab.synced();
    expect(await tester.valueOf(/^Oven temperature/)).toBe('26');
    const task = await good.task('production');
    expect([itemIn(task, 'Data plate').value, itemIn(task, 'Earth bond').value]).toEqual(['true', '0.05']);
    expect(task.attachments).toHaveLength(1);
    const history = await factory.server.admin.all(`/units/${good.id}/history`);
    expect(history.filter(({ code }) => code === 'answered')).toHaveLength(2);
    expect(itemIn(await leaking.task('production'), 'Heat system').value).toBe('false');
    expect((await leaking.unit()).holds.filter(({ released }) => !released)).toEqual([]);

    await until(async () => (await tester.page.evaluate(() => caches.keys())).length === 1, 'the old files to go');
    await tester.goOffline();
    await tester.go('/settings');
    await tester.sees('Version 2.0.0');
  });

  it('keeps a signature and the person’s language through a reload that finds the update', async () => {
    const oven = await factory.server.oven({ serial: 'SN-1' }, 'complete');
    const technician = await oldPhoneOf('technician', `/handover/${oven.taskId('installation')}`);
    await technician.type('Customer’s name', 'Chef');
    await technician.draw();
    await technician.tap(/^Submit/);
    await technician.seesButton('2 edits waiting to sync');
    await technician.go('/settings');
    await technician.choose('Español');
    await technician.sees('Idioma');
    expect((await oven.task('installation')).handover).toBeNull();

    serve(WEB_DIR);
    await loads(technician, 2, () => technician.page.evaluate(() => location.reload()));
    await technician.sees('Versión 2.0.0');
    await until(async () => (await oven.task('installation')).status === 'approved');
    expect((await oven.task('installation')).handover).toMatchObject({ customerName: 'Chef', statementFormat: 1 });
  });
});

describe('this app, when the server has a newer one', () => {
  /** Serves a build whose page is marked, and which no longer has this one's icon. */
  function serveNextBuild() {
    const [page, worker] = [join(served, 'index.html'), join(served, 'sw.js')];
    writeFileSync(page, readFileSync(page, 'utf8').replace('<head>', '<head><meta name="build" content="next" />'));
    rmSync(join(served, 'icon-512.png'));
    const files = readFileSync(worker, 'utf8')
      .replace(/(url:"\/app\/index\.html",revision:")/, '$1next')
      .replace(/\{url:"\/app\/icon-512\.png"[^}]+\},/, '');
    writeFileSync(worker, files);
  }
  const isNextBuild = ({ page }) => page.locator('meta[name=build]').waitFor({ state: 'attached' });

  it('fetches it on coming forward, and keeps its own files until the person restarts', async () => {
    const tester = await factory.phoneOf('production');
    await isControlled(tester);
    await tester.tab('Settings');
    serveNextBuild();
    await tester.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await tester.sees(/^An update is ready/);
    expect(await tester.page.evaluate(async () => (await fetch('/app/icon-512.png')).headers.get('content-type'))).toBe(
      'image/png'
    );

    await tester.tap(/An update is ready/);
    await isNextBuild(tester);
  });

  it('looks for it every hour', async () => {
    const tester = await factory.phoneOf('production');
    await isControlled(tester);
    await tester.page.clock.install();
    await tester.go('/settings');
    await tester.sees('Version 2.0.0');
    // Each load has the browser look too, a moment later. The next build must not be there for that.
    await tester.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await tester.page.evaluate(() => {
      const { update } = ServiceWorkerRegistration.prototype;
      ServiceWorkerRegistration.prototype.update = function () {
        document.body.dataset.looked = 'yes';
        return update.call(this);
      };
    });
    serveNextBuild();
    await tester.page.clock.fastForward('01:00:00');
    await tester.page.locator('body[data-looked]').waitFor();
    await tester.sees(/^An update is ready/);
  });

  it('asks for the update on a 426, keeps the queue, and updates in one tap', async () => {
    const oven = await factory.server.oven({ serial: 'SN-1' });
    const tester = await factory.phoneOf('production');
    await isControlled(tester);
    await tester.go(`/task/${oven.taskId('production')}`);
    await tester.synced();
    serveNextBuild();
    // From the first answer until the page is of the next build, the server answers as to a protocol that it cannot serve.
    let answered = false;
    let reloaded = false;
    tester.page.on('load', () => (reloaded = true));
    await tester.page.context().route(
      ({ pathname }) => !pathname.startsWith('/app/'),
      (route) => {
        const headers = { ...route.request().headers(), [HEADERS.protocol]: String(PROTOCOL - 1) };
        answered ||= route.request().method() === 'PATCH';
        return route.continue(answered && !reloaded ? { headers } : {});
      }
    );
    await tester.answer('Data plate', 'Yes');
    await tester.sees('1 edit is kept on this device');

    await tester.tap('Not now');
    await tester.answer('Insulation', 'Yes');
    await tester.tap('Back');
    await tester.tab('Settings');
    await tester.tap(/Update the app/);
    await tester.sees('2 edits are kept on this device');
    expect((await oven.task('production')).progress).toBe(0);

    await tester.tap('Update now');
    await isNextBuild(tester);
    await until(async () => itemIn(await oven.task('production'), 'Insulation').value === 'true');
    expect(itemIn(await oven.task('production'), 'Data plate').value).toBe('true');
  });
});

it('spends one request on an answer, and none on the colleague’s phone that shows it', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  await ok(oven.answer('production', 'Insulation', 'true'));
  const phones = [await factory.phoneOf('production'), await factory.phoneOf('tester2')];
  for (const phone of phones) {
    const pulled = phone.page.waitForResponse(/\/units\/.+\/changes|\/sync/);
    await phone.go(`/task/${oven.taskId('production')}`);
    await pulled;
  }
  const [author, colleague] = phones;
  const answer = async (label, progress) => {
    await author.answer(label, 'Yes');
    await colleague.sees(progress);
    await author.synced();
  };
  await answer('Data plate', /^2 of \d+ required/);

  const requests = phones.map(({ page }) => {
    const made = [];
    page.on('request', (request) => made.push(`${request.method()} ${request.url().split('/').at(-1)}`));
    return made;
  });
  await answer('Heat system', /^3 of \d+ required/);
  await answer('Safety cut-outs', /^4 of \d+ required/);
  expect(requests).toEqual([['PATCH items', 'PATCH items'], []]);
});
