import { ACTIONS } from '@ovens/domain';
import { until, withFactory } from './support';

const factory = withFactory();

it.each([120, 300])("takes each step once, when every tap is a glove's two, %i ms apart", async (gapMs) => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  // These fill each queue, so that a stray tap after a verdict has another oven's task to land on.
  for (let others = 0; others < 8; others++) await factory.server.oven();
  const admin = await factory.phoneOf('admin');
  const history = async () => (await factory.server.admin.all(`/units/${oven.id}/history`)).map(({ code }) => code);
  const steps = async () => (await history()).filter((code) => [...ACTIONS, 'inspected', 'signed'].includes(code));
  const taken = [];
  const twice = (name) => admin.doubleTap(name, { gapMs });
  const open = (stage) => admin.go(`/task/${oven.taskId(stage)}`);
  const sheet = admin.page.getByRole('dialog');

  /** The first double tap only opens the sheet, and the second takes this step and no other. */
  async function take(code, button, confirmation?, fill = async () => {}) {
    await twice(button);
    if (confirmation) {
      await admin.seesButton(confirmation);
      await fill();
      expect([await sheet.count(), await steps()]).toEqual([1, taken]);
      await twice(confirmation);
    }
    taken.unshift(code);
    await until(async () => (await steps()).length >= taken.length, code);
    await admin.synced();
    await sheet.waitFor({ state: 'detached' });
    expect(await steps()).toEqual(taken);
  }
  const atQueue = (stage) => until(() => admin.page.url().endsWith(`/queue/${stage}`), `the ${stage} queue`);
  const because = (label) => () => admin.type(label, 'Checked again');

  await open('production');
  await admin.tap('Fail');
  await admin.type('Reason', 'A reason that was abandoned');
  await admin.tap('Close');
  await take('fail', 'Fail', /^Submit Fail/, () => admin.sees('Your draft, not saved yet'));
  await atQueue('production');
  await open('production');
  await take('retest', 'Retest', 'Start retest', () => admin.type('What was reworked', 'New valve'));
  await oven.fill('production');
  await admin.sees('100%');
  await take('pass', /^Pass/, /^Yes, /);
  await atQueue('production');

  await open('crating');
  await take('start', 'Start');
  await take('confirm', 'Confirm', /^Yes, /);

  await open('accounting');
  await admin.type('Invoice number', 'INV-1');
  await admin.type('Amount', '10');
  await admin.type('Currency', 'USD');
  await take('reject', 'Reject', 'Reject payment', because('Note'));
  await open('accounting');
  await take('reopen', 'Reopen', 'Reopen payment', because('Reason'));
  await take('verify', 'Verify', /^Yes, /);

  await open('shipping');
  await admin.type('Carrier', 'Freight Co');
  await admin.type('Tracking number', 'TRK1234');
  await take('dispatch', 'Confirm dispatch', /^Yes, /);
  await open('shipping');
  await take('deliver', 'Mark delivered', /^Yes, /);
  await open('shipping');
  await twice('File inspection');
  await admin.choose('OK');
  await admin.type('Receiver’s name', 'Receiver');
  await take('inspected', 'Submit report', /^Yes, /);

  await open('installation');
  await take('stop', 'Cannot proceed', 'Stop the job', () => admin.choose('Site not ready'));
  await open('installation');
  await take('resume', 'Resume');
  await oven.fill('installation');
  await admin.sees('100%');
  await take('complete', 'Mark complete', /^Yes, /);
  await take('unlock', 'Reopen', 'Reopen the checklist', () => admin.type('Reason', 'Wrong answer'));
  await take('complete', 'Mark complete', /^Yes, /);
  await oven.fill('commissioning');

  for (const [stage, button, submit] of [
    ['installation', 'Handover', 'Submit handover'],
    ['commissioning', 'Sign-off', 'Submit sign-off']
  ]) {
    await open(stage);
    await admin.synced();
    await twice(button);
    await twice(/^Yes, show the customer/);
    await admin.type('Customer’s name', 'Chef');
    await admin.draw();
    await take('signed', submit);
    await twice('Done');
    await atQueue(stage);
  }
  expect(ACTIONS.filter((action) => !taken.includes(action))).toEqual(['unsigned']);
});
