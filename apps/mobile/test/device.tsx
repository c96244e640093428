// Stand-ins for what only a phone has. They show that our side copes, not that the calls are right on a device.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: () => [{ granted: true }] }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes)
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(async () => ({
    assets: [{ uri: 'cache/shot.heic', fileName: 'shot.heic', mimeType: 'image/heic' }]
  }))
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key)
  };
});

// No call is atomic. A write that meets `limits.fileBytes` stops short: text then throws, and bytes, on Android, do not.
jest.mock('expo-file-system', () => {
  const [disk, writtenAt] = [new Map(), new Map()];
  const limits = { fileBytes: Infinity };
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
    get size() {
      return disk.get(this.uri)?.length ?? 0;
    }
    get lastModified() {
      return writtenAt.get(this.uri) ?? null;
    }
    create({ overwrite = false } = {}) {
      if (this.exists && !overwrite) throw new Error('The file already exists');
      disk.set(this.uri, new Uint8Array());
    }
    write(content) {
      const bytes = typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;
      disk.set(this.uri, bytes.slice(0, limits.fileBytes));
      writtenAt.set(this.uri, Date.now());
      if (typeof content === 'string' && bytes.length > limits.fileBytes) throw new Error('ENOSPC');
    }
    bytesSync() {
      return disk.get(this.uri);
    }
    bytes = async () => this.bytesSync();
    delete() {
      if (!disk.delete(this.uri)) throw new Error('The file does not exist');
    }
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
  return { File, Directory, Paths: { document: 'documents', cache: new Directory('cache') }, disk, limits };
});

jest.mock('expo-image-manipulator', () => {
  const saveAsync = jest.fn(async ({ compress }) => {
    jest.requireMock('expo-file-system').disk.set('cache/shrunk.jpg', new Uint8Array(compress * 700_000));
    return { uri: 'cache/shrunk.jpg' };
  });
  const context = { resize: () => context, renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }) };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, saveAsync };
});

jest.mock('@/service/events', () => ({ listenToServer: () => ({ reconnect() {}, stop() {} }) }));
