import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { starterTemplates } from '@ovens/domain/starter';
import { PASSWORD, PHONE, Phone, until } from './support';
import { launchChromium } from './support/chromium';

const checklist = (stage) => starterTemplates('').find((template) => template.stage === stage && !template.fuel).items;
const DATA_DIR = mkdtempSync(join(tmpdir(), 'first-day-'));
let server, browser;

afterAll(async () => {
  await browser?.close();
  if (server?.kill()) await once(server, 'exit');
  rmSync(DATA_DIR, { recursive: true });
});

it('takes one oven from the printed set-up link to sign-off, by tapping alone', async () => {
  let printed = '';
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR };
  server = spawn(process.execPath, [resolve(__dirname, '../dist/server/main.js')], { env });
  server.stdout.on('data', (text) => (printed += text));
  const link = () => /(http\S+)\/app\/setup\S+/.exec(printed);
  await until(link, 'the set-up link');
  browser = await launchChromium();
  const open = async (address) => {
    const phone = new Phone(await browser.newPage(PHONE), { url: link()[1] });
    await phone.page.goto(address);
    return phone;
  };
  const fill = async (phone, fields) => {
    for (const [label, text] of Object.entries(fields)) await phone.type(label, text);
  };

  const admin = await open(link()[0]);
  await fill(admin, { Email: 'owner@test.example', Name: 'Owner', 'New password': PASSWORD });
  await admin.tap('Create admin');
  await admin.tab('Units');
  await admin.tap('New unit');
  await fill(admin, {
    'Serial number': 'SN-1',
    Model: 'Deck 2',
    'Customer name': 'Café',
    Site: 'Dock St',
    'Dealer ID': 'D-1'
  });
  await admin.tap('Save');
  await admin.tab('Admin');
  await admin.tap(/^Users/);

  /** Invites someone, who sets a password and opens the oven from their Dashboard. */
  async function hire(role) {
    const email = `${role}@test.example`;
    await admin.tap('Invite a user');
    await admin.type('Email', email);
    await admin.choose(role);
    if (role === 'Dealer') await admin.tap('D-1');
    await admin.tap('Create invite');
    const code = await admin.page.getByTestId('invite-code').innerText();
    await admin.tap('Done');
    const phone = await open(link()[1]);
    await phone.tap('I have an invite or reset code');
    await fill(phone, { Email: email, Code: code, Name: role, 'New password': PASSWORD });
    await phone.tap('Set password');
    await phone.tap(/^SN-1/);
    return phone;
  }

  const tester = await hire('Production');
  await tester.fill(checklist('production'));
  await tester.confirm(/^Pass/);
  const crater = await hire('Crating');
  await crater.tap('Start');
  await crater.confirm('Confirm');
  const accountant = await hire('Accounting');
  await fill(accountant, { 'Invoice number': 'INV-1', Amount: '8450,75', Currency: 'usd' });
  await accountant.confirm('Verify');
  await accountant.tap(/^SN-1 Approved/);
  await accountant.sees('8450.75');
  const shipper = await hire('Shipping');
  await fill(shipper, { Carrier: 'Freight Co', 'Tracking number': 'TRK 1234' });
  await shipper.confirm('Confirm dispatch');
  const dealer = await hire('Dealer');
  await dealer.fill(checklist('inspection'));
  await dealer.choose('OK');
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.confirm('Submit report');

  const technician = await hire('Technician');
  const sign = async (step, submit) => {
    await technician.confirm(step);
    await technician.type('Customer’s name', 'Chef');
    await technician.draw();
    await technician.tap(submit);
    await technician.tap('Done');
    await technician.seesButton(/^SN-1 Approved/);
  };
  await technician.fill(checklist('installation'));
  await technician.confirm('Mark complete');
  await sign('Handover', 'Submit handover');
  await technician.tap('Back');
  await technician.tap(/^SN-1.*Commissioning/);
  await technician.fill(checklist('commissioning'));
  await sign('Sign-off', 'Submit sign-off');

  await admin.tap('Back');
  await admin.tab('Dashboard');
  await admin.seesButton('Commissioning: Pending 0, In progress 0, Approved 1, Rejected 0');
  expect([admin, tester, crater, accountant, shipper, dealer, technician].flatMap(({ faults }) => faults)).toEqual([]);
});
