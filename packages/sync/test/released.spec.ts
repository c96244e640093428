import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { factory, MemoryStorage, Phone } from './phone';

const FIXTURES = join(__dirname, 'fixtures');

/** Each fixture is a phone's storage as a release left it. They are never edited: every later release must open them. */
it.each(readdirSync(FIXTURES))('opens %s whole, and sends its work', async (name) => {
  const saved = JSON.parse(readFileSync(join(FIXTURES, name), 'utf8'));
  const { server, stored } = await factory();
  const storage = new MemoryStorage();
  await storage.setMany(Object.entries(saved.storage));
  const session = server.addUser({ id: 'tester', email: 'tester', name: 'production', role: 'production' });
  const phone = await Object.assign(new Phone(server, session, storage), { files: new Set(saved.files) }).start();

  expect(phone.status).toMatchObject({ queued: 3, notApplied: [{ error: { code: 'forbidden' } }] });
  expect(phone.task('production')).toMatchObject({ status: 'rejected', attachments: [{ pending: true }] });
  expect(phone.engine.drafts.get('task/u1~production/1/notes')).toEqual({ text: 'Half a thought', over: '' });

  await phone.sync();
  expect(phone.status).toMatchObject({
    queued: 0,
    notApplied: [{ edits: [{ command: { body: { notes: 'Refused' } } }] }]
  });
  expect(stored('production').attempts).toMatchObject([
    { reason: 'Door does not seal', attachments: [{ id: saved.files[0] }] }
  ]);
  expect(stored('production').items[1].value).toBe('0.05');
});
