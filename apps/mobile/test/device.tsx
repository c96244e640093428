// Stand-ins for what only a phone has. They show that our side copes, not that the calls are right on a device.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: () => [{ granted: true }] }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes)
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: async () => ({
    assets: [{ uri: 'cache/shot.heic', fileName: 'shot.heic', width: 4000, height: 3000 }]
  })
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key)
  };
});

jest.mock('expo-file-system', () => {
  const disk = new Map();
  class File {
    uri;
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return disk.has(this.uri);
    }
    create = () => disk.set(this.uri, new Uint8Array());
    write = (bytes) => disk.set(this.uri, bytes);
    bytes = async () => disk.get(this.uri);
    delete = () => disk.delete(this.uri);
  }
  class Directory {
    uri;
    exists = true;
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    list = () => [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
    toString = () => this.uri;
  }
  return { File, Directory, Paths: { document: 'documents', cache: new Directory('cache') }, disk };
});

jest.mock('expo-image-manipulator', () => {
  const saveAsync = async ({ compress }) => {
    jest.requireMock('expo-file-system').disk.set('cache/shrunk.jpg', new Uint8Array(compress * 700_000));
    return { uri: 'cache/shrunk.jpg' };
  };
  const context = { resize: () => context, renderAsync: async () => ({ saveAsync }) };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('@/service/events', () => ({ listenToServer: () => ({ reconnect() {}, stop() {} }) }));
