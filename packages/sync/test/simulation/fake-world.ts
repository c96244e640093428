import { FakeServer } from '@ovens/fake';

/**
 * A factory on the in-memory fake.
 * @param sabotage stands between the phones and the server, to take a safeguard away.
 */
export function fakeWorld(sabotage?) {
  const server = new FakeServer();
  const { store } = server;
  // The simulation replaces the starter checklists, and sending them about first would take much of its time.
  for (const { id } of store.list('template')) store.rows.delete(`template/${id}`);
  const adminToken = server.addUser({ email: 'admin@example.com', role: 'admin' }).token;
  const send = (request, token) => server.send(request, token);
  return {
    send,
    sendAsPhone: sabotage && ((request, token) => sabotage({ request, token, send, store, adminToken })),
    adminToken,
    read: (unitId) => store.file(unitId),
    backup: () => store.backup()
  };
}
