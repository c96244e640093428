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

  expect(phone.status.queued).toBe(3);
  expect(phone.unapplied).toMatchObject([{ edit: { setback: { error: { code: 'forbidden' } } } }]);
  expect(phone.task('production')).toMatchObject({ status: 'rejected', attachments: [{ pending: true }] });
  expect(phone.engine.typing.get({ taskId: 'u1~production', attempt: 1, field: 'notes' }).text).toBe('Half a thought');

  // The Fail leaves the typing no place, so it stays readable. It is the person's later word on the refused note.
  await phone.sync();
  expect(phone.status.queued).toBe(0);
  expect(phone.unapplied).toMatchObject([{ edit: { command: { body: { notes: 'Half a thought' } } } }]);
  expect(stored('production').attempts).toMatchObject([
    { reason: 'Door does not seal', attachments: [{ id: saved.files[0] }] }
  ]);
  expect(stored('production').items[1].value).toBe('0.05');
});
