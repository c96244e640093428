// Generates the native projects in a scratch folder, and checks that they ask for these permissions and no others.
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { appFolder, expo } from './expo.mjs';

const scratch = join(appFolder, '.expo/prebuild');
rmSync(scratch, { recursive: true, force: true });
for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(join(appFolder, name), join(scratch, name), { recursive: true });
expo(['prebuild', '--no-install'], scratch);

const read = (path) => readFileSync(join(scratch, path), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
const iosFile = (ending) => {
  const names = readdirSync(join(scratch, 'ios'), { recursive: true });
  return read(
    join(
      'ios',
      names.find((name) => name.endsWith(ending))
    )
  );
};

const manifest = read('android/app/src/main/AndroidManifest.xml');
assert.deepEqual(
  found(manifest, /<uses-permission android:name="android.permission.(\w+)"(?![^>]*tools:node="remove")/g),
  ['CAMERA', 'INTERNET']
);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
assert.deepEqual(found(iosFile('Info.plist'), /<key>NS(\w+)UsageDescription/g), [
  'Camera',
  'LocalNetwork',
  'PhotoLibrary'
]);
assert.deepEqual(found(iosFile('.entitlements'), /<key>(.+?)</g), []);

rmSync(scratch, { recursive: true });
console.log('The native projects ask for the right permissions and no others.');
