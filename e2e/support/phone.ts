import { SECOND_TAP_DRIFT, SECOND_TAP_MS } from '../../apps/mobile/components/common/secondTap';
import { goodValue, PASSWORD, photo, until } from '../../apps/server/test/support';

const isData = ({ pathname }) => !pathname.startsWith('/app/');
const named = (name) => (typeof name === 'string' ? { name, exact: true } : { name });
export const starting = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** Runs in the page, and counts its unfinished reads and writes of storage. */
function watchStorage() {
  const { transaction } = IDBDatabase.prototype;
  window.storageAtWork = 0;
  IDBDatabase.prototype.transaction = function (...given) {
    const begun = transaction.apply(this, given);
    window.storageAtWork++;
    for (const end of ['complete', 'abort']) begun.addEventListener(end, () => window.storageAtWork--);
    return begun;
  };
}

/** One person with a phone. Everything is found as they would find it, by role and by words. */
export class Phone {
  taps = 0;
  /** Uncaught errors in the page, and requests to any host but the server. */
  faults = [];
  private lastTap;
  private watching;

  constructor(
    public page,
    private server
  ) {
    page.setDefaultTimeout(20_000);
    this.watching = page.addInitScript(watchStorage);
    page.on('pageerror', (error) => this.faults.push(error.stack));
    page.on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url)) this.faults.push(request.url());
    });
  }

  /** Looks in the open sheet if there is one, or else on the page. */
  find = (role, name, within = this.page.locator('[role=dialog], body:not(:has([role=dialog]))')) =>
    within.getByRole(role, named(name)).first();

  async press(role, name, within?) {
    this.taps++;
    const control = this.find(role, name, within);
    // The app does not count a tap on a text field, so neither does `aimAt`.
    if (role === 'textbox') return control.tap();
    await this.aimAt(control);
    await control.tap();
    this.lastTap.at = Date.now();
  }

  /**
   * Finds a control's centre. A test is faster than any hand, so if that is where the last tap fell, this waits until
   * the app would no longer take a tap there for a glove's second one.
   */
  private async aimAt(control) {
    // Unlike a tap, scrolling does not look again for a control that was redrawn meanwhile.
    await control.scrollIntoViewIfNeeded().catch((error) => {
      if (!error.message.includes('not attached')) throw error;
      return control.scrollIntoViewIfNeeded();
    });
    const box = await control.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const last = this.lastTap;
    if (last && Math.hypot(x - last.x, y - last.y) < 2 * SECOND_TAP_DRIFT) {
      await this.page.waitForTimeout(Math.max(0, last.at + SECOND_TAP_MS - Date.now()));
    }
    this.lastTap = { x, y, at: Date.now() };
    return { x, y };
  }

  /** A glove's double tap: the second falls on whatever is in that place by then. */
  async doubleTap(name, { role = 'button', within = undefined, gapMs = 250 } = {}) {
    const point = await this.aimAt(this.find(role, name, within));
    const input = await this.page.context().newCDPSession(this.page);
    // Each touch carries its own time, so that a slow machine does not stretch the gap.
    const tapAt = async (ms) => {
      await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp: ms / 1000 });
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: (ms + 30) / 1000 });
    };
    const first = Date.now();
    await tapAt(first);
    await this.page.waitForTimeout(gapMs);
    await tapAt(first + gapMs);
    this.lastTap.at = Date.now();
  }

  tap = (name, within?) => this.press('button', name, within);
  /** Taps a step that cannot be undone, and says yes in the sheet that it opens. */
  async confirm(name) {
    await this.tap(name);
    await this.tap(/^Yes, /);
  }

  choose = (name, within?) => this.press('radio', name, within);
  tab = (name) => this.press('tab', name);
  item = (label) => this.page.getByRole('group', named(starting(label))).first();
  answer = (label, word) => this.choose(word, this.item(label));

  async type(label, text, within?) {
    const field = this.find('textbox', label, within);
    await this.press('textbox', label, within);
    await field.fill(text);
  }

  async reading(label, text) {
    await this.type(starting(label), text, this.item(label));
    await this.page.keyboard.press('Enter');
  }

  valueOf = (label) => this.find('textbox', label).inputValue();

  /** Text on the screen in front: those behind it are hidden. */
  text = (words) => this.page.getByText(words).filter({ visible: true }).first();
  sees = (words) => this.text(words).waitFor();
  seesNo = (words) => this.text(words).waitFor({ state: 'detached' });
  seesButton = (name) => this.find('button', name).waitFor();
  synced = () => this.page.getByRole('button', named('Everything is synced')).waitFor({ timeout: 60_000 });

  /** A draft shows a moment before storage has it. A test is faster than any hand, and would cut that write off. */
  private async stored() {
    await this.watching;
    await until(() => this.page.evaluate(() => !window.storageAtWork), 'the phone’s storage');
  }

  go = (path) => this.stored().then(() => this.page.goto(`${this.server.url}/app${path}`));
  reload = () => this.stored().then(() => this.page.reload());

  async signIn(email) {
    await this.type('Email', email);
    await this.type('Password', PASSWORD);
    await this.tap('Sign in');
  }

  async openQueue(stage) {
    await this.tap(starting(`${stage}:`));
  }

  async openTask(stage, serial) {
    await this.openQueue(stage);
    await this.tap(starting(serial));
  }

  /** Leaves once the app's files are kept for opening offline. */
  async goOffline() {
    await this.page.evaluate(() => navigator.serviceWorker.ready);
    await until(() => this.page.evaluate(() => navigator.serviceWorker.controller !== null));
    // Chromium's offline mode alone lets a few requests through just after a reload.
    await this.page.context().route(isData, (route) => route.abort('internetdisconnected'));
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().unroute(isData);
    await this.page.context().setOffline(false);
  }

  async pickFiles(button, files, within?) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button, within)]);
    await chooser.setFiles(files);
  }

  async addPhotos(within, count = 1) {
    const shown = () => within.getByRole('button', named(/^Photo \d+ of/)).count();
    const before = await shown();
    const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photo('#aa7744', 640, 480) };
    await this.pickFiles('Library', Array(count).fill(file), within);
    await until(async () => (await shown()) === before + count, 'the photos');
  }

  /** Answers every required item well, with the photos that they need. */
  async fill(items) {
    for (const item of items.filter(({ required }) => required)) {
      if (item.kind === 'bool') await this.answer(item.label, 'Yes');
      else if (item.kind === 'choice') await this.answer(item.label, goodValue(item));
      else await this.reading(item.label, goodValue(item));
      if (item.photo === 'required') await this.addPhotos(this.item(item.label));
    }
  }

  /** Draws on the pad with a finger, through these points, given as shares of its size. */
  async draw(
    points = [
      [0.1, 0.6],
      [0.25, 0.25],
      [0.35, 0.7],
      [0.5, 0.35],
      [0.65, 0.65],
      [0.9, 0.4]
    ],
    { withThumb = false } = {}
  ) {
    const pad = this.page.getByRole('img', named('Signature pad'));
    await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width, height } = await pad.boundingBox();
    const input = await this.page.context().newCDPSession(this.page);
    // A thumb that holds the phone by its edge touches the screen first.
    const resting = withThumb ? [{ id: 1, x: 1, y: y + height / 2 }] : [];
    if (withThumb) await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: resting });
    for (const [index, [across, down]] of points.entries()) {
      const touchPoints = [...resting, { id: 0, x: x + across * width, y: y + down * height }];
      await input.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints });
    }
    // Lifted at speed, the finger would fling, and Chromium spends the next tap on stopping a fling.
    await this.page.waitForTimeout(200);
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    expect((await pad.boundingBox()).y).toBe(y);
  }

  async download(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return Buffer.concat(await (await download.createReadStream()).toArray());
  }
}
