import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

/** Only a failure waits this long, so it can be generous to a busy machine. */
const PATIENCE_MS = 120_000;

/** Resolves with the first truthy result. A failure counts as not yet, since a control may be redrawn meanwhile. */
export async function eventually(what, attempt) {
  let cause;
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await pause(100)) {
    const result = await attempt().catch((error) => void (cause = error));
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}`, { cause });
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function miniBrowser() {
  const paths = readdirSync('/usr/lib').map((folder) => `/usr/lib/${folder}/webkit2gtk-4.1/MiniBrowser`);
  const path = paths.find(existsSync);
  if (!path) throw new Error("Install Debian's webkit2gtk-driver, xvfb, xauth and dbus-daemon");
  return path;
}

/** Runs in the page. It finds a control as a person would: by its words, on the screen or the sheet in front. */
function findInPage(selector, words, groupWords) {
  const wordsOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const find = (root, query, start) =>
    [...root.querySelectorAll(query)].find(
      (element) =>
        element.getClientRects().length > 0 &&
        !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
        wordsOf(element)
          .replace(/[\p{Co}]/gu, '')
          .startsWith(start)
    );
  const front = globalThis.document.querySelector('[role=dialog]') ?? globalThis.document.body;
  const root = groupWords ? find(front, '[role=group]', groupWords) : front;
  return (root && find(root, selector, words)) ?? null;
}

/** WebKitGTK on a display of its own, over the W3C WebDriver protocol. Playwright drives only its own patched build. */
export class WebKit {
  private driver;
  private address;

  /** @param home takes whatever the display and the browser write. */
  async launch(home) {
    const browser = { binary: miniBrowser(), args: ['--automation'] };
    const port = await freePort();
    const command = ['-a', 'dbus-run-session', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`];
    const env = {
      PATH: process.env.PATH,
      HOME: home,
      TMPDIR: home,
      LANG: 'C.UTF-8',
      WEBKIT_DISABLE_COMPOSITING_MODE: '1'
    };
    this.driver = spawn('xvfb-run', command, { env, detached: true, stdio: 'ignore' });
    await once(this.driver, 'spawn');
    this.address = `http://127.0.0.1:${port}`;
    await eventually('the driver', () => this.send('GET', '/status'));
    const capabilities = { alwaysMatch: { 'webkitgtk:browserOptions': browser, timeouts: { script: PATIENCE_MS } } };
    this.address += `/session/${(await this.send('POST', '/session', { capabilities })).sessionId}`;
    await this.send('POST', '/window/rect', { width: 430, height: 900 });
  }

  /** The display, the bus, the driver and the browser are one process group. */
  async quit() {
    if (!this.driver?.pid || this.driver.exitCode !== null) return;
    process.kill(-this.driver.pid);
    await once(this.driver, 'exit');
  }

  private async send(method, path, body?) {
    const reply = await fetch(this.address + path, { method, body: body && JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error}: ${value.message}`);
    return value;
  }

  private sendTo = (element, action, body = {}) =>
    this.send('POST', `/element/${Object.values(element)[0]}/${action}`, body);

  run = (inPage, ...args) => this.send('POST', '/execute/sync', { script: `return (${inPage})(...arguments)`, args });
  go = (url) => this.send('POST', '/url', { url });

  /** The driver can return from a reload before the old page has gone, so this waits until that has. */
  async restart(url) {
    await this.run(() => (globalThis.isOldPage = true));
    await this.go(url);
    await eventually('the new page', () => this.run(() => !globalThis.isOldPage));
  }

  find = (selector, words, group = null) => eventually(words, () => this.run(findInPage, selector, words, group));
  seesButton = (words) => this.find('[role=button]', words);
  sees = (words) =>
    eventually(words, () => this.run((text) => globalThis.document.body.innerText.includes(text), words));

  /** A click is an event on the control itself, so it neither misses one that is moving nor counts as a second tap. */
  async press(selector, words, group?) {
    await eventually(`a tap on ${words}`, async () =>
      this.run(
        (control) => {
          control.scrollIntoView({ block: 'center' });
          control.click();
          return true;
        },
        await this.find(selector, words, group)
      )
    );
  }

  tap = (words, group?) => this.press('[role=button]', words, group);
  choose = (words, group?) => this.press('[role=radio]', words, group);

  async type(label, text) {
    await this.sendTo(await this.find('input', label), 'value', { text });
  }

  /** The system's file dialog cannot be driven, so it stays shut and the files go to the field that would open it. */
  async pickFiles(button, paths, group?) {
    await this.run(() =>
      globalThis.addEventListener('click', (event) => event.target.type === 'file' && event.preventDefault())
    );
    await this.tap(button, group);
    const field = await eventually('the file field', () =>
      this.run(() => globalThis.document.querySelector('input[type=file]'))
    );
    await this.sendTo(field, 'value', { text: paths.join('\n') });
  }

  /** Drags the pointer through points that are measured from the middle of the signature pad. */
  async draw(points) {
    const origin = await this.find('[role=img]', 'Signature pad');
    await this.run((pad) => pad.scrollIntoView({ block: 'center' }), origin);
    const [first, ...rest] = points.map(([x, y]) => ({ type: 'pointerMove', origin, x, y }));
    const actions = [first, { type: 'pointerDown', button: 0 }, ...rest, { type: 'pointerUp', button: 0 }];
    await this.send('POST', '/actions', { actions: [{ type: 'pointer', id: 'pen', actions }] });
  }

  async screenshot(name) {
    if (!process.env.SCREENSHOTS) return;
    // The driver gives the frame before, and waits for a new one, so something must keep the page drawing.
    await this.run(() => globalThis.document.body.animate({ opacity: [1, 0.999] }, 5000).id);
    await pause(600);
    writeFileSync(`${process.env.SCREENSHOTS}/webkit-${name}.png`, await this.send('GET', '/screenshot'), 'base64');
  }
}
