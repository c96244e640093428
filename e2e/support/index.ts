import { resolve } from 'node:path';
import { startServer } from '../../apps/server/test/support';
import { launchChromium } from './chromium';
import { Phone } from './phone';

export * from '../../apps/server/test/support';
export * from './phone';

export const WEB_DIR = process.env.WEB_DIR ?? resolve(__dirname, '../../dist/web');
export const PHONE = { viewport: { width: 390, height: 800 }, hasTouch: true, locale: 'en-US' };

/** Gives each test of a file an empty factory, and phones for it. */
export function withFactory({ env = {}, args = [] } = {}) {
  let browser;
  let phones = [];
  const factory = {
    server: null,
    /** A phone that nobody has signed in on. */
    async blankPhone(options = {}) {
      const phone = new Phone(await (await browser.newContext({ ...PHONE, ...options })).newPage(), factory.server);
      phones.push(phone);
      await phone.go('/');
      return phone;
    },
    async phoneOf(who, options = {}) {
      const { profile } = await factory.server.as(who);
      const phone = await factory.blankPhone(options);
      await phone.signIn(profile.email);
      await (profile.role ? phone.seesButton(/^\w+: Pending/) : phone.sees('Awaiting admin approval.'));
      return phone;
    }
  };
  beforeAll(async () => (browser = await launchChromium(args)));
  beforeEach(async () => (factory.server = await startServer({ WEB_DIR, ...env })));
  afterEach(async () => {
    const faults = phones.flatMap((phone) => phone.faults);
    if (process.env.SCREENSHOTS)
      await Promise.all(
        phones.map(({ page }, n) =>
          page.screenshot({
            path: `${process.env.SCREENSHOTS}/${expect.getState().currentTestName.slice(0, 20).replace(/\W/g, '-')}-${n}.png`
          })
        )
      );
    await Promise.all(phones.map(({ page }) => page.context().close()));
    phones = [];
    await factory.server.stop();
    expect(faults).toEqual([]);
  });
  afterAll(() => browser.close());
  return factory;
}
