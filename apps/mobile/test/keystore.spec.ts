const SecureStore = jest.requireMock('expo-secure-store');

const fails = (method) =>
  jest.spyOn(SecureStore, method).mockRejectedValue(new Error("Could not decrypt the value for key 'session'"));

/** The app's modules as a new start has them, over the same keystore. */
function start() {
  let session;
  jest.isolateModules(() => (session = jest.requireActual('@/store/stored-session').storedSession));
  return session;
}

beforeEach(() => start().write({ token: 'first' }));
afterEach(() => jest.restoreAllMocks());

it('reads a session through a failure that passes', async () => {
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Keystore operation failed'));
  expect(await start().read()).toEqual({ token: 'first' });
});

it('asks for a sign-in while the session cannot be read, and keeps it for the next start', async () => {
  const broken = fails('getItemAsync');
  expect(await start().read()).toBeNull();
  broken.mockRestore();
  expect(await start().read()).toEqual({ token: 'first' });
});

it('lets a person in on a keystore that is broken, and brings no earlier person back when it mends', async () => {
  const broken = [fails('getItemAsync'), fails('setItemAsync')];
  const session = start();
  await session.write({ token: 'second' });
  expect(await session.read()).toEqual({ token: 'second' });
  broken.forEach((spy) => spy.mockRestore());
  expect(await start().read()).toBeNull();
});

it('ends a session at Sign out, although the keystore cannot read it just then', async () => {
  const session = start();
  await session.read();
  const broken = fails('getItemAsync');
  await session.replace('first', null);
  broken.mockRestore();
  expect(await start().read()).toBeNull();
});
