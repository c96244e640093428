// Generates the native projects in a scratch folder, and checks their permissions and what the plugins put there.
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { appFolder, expo, resolve } from './expo.mjs';

const scratch = join(appFolder, '.expo/prebuild');
rmSync(scratch, { recursive: true, force: true });
for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(join(appFolder, name), join(scratch, name), { recursive: true });
expo(['prebuild', '--no-install'], scratch);

const read = (path) => readFileSync(join(scratch, path), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
const fileIn = (folder, ending) => {
  const name = readdirSync(join(scratch, folder), { recursive: true }).find((name) => name.endsWith(ending));
  return read(join(folder, name));
};
const iosFile = (ending) => fileIn('ios', ending);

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

// Built with the iOS 27 SDK, an app without a scene stops at launch.
assert.match(iosFile('Info.plist'), /<key>UIApplicationSceneManifest<[^]*EXExpoAppSceneDelegate/);
assert.match(iosFile('AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);

assert.match(iosFile('AppDelegate.swift'), /\["photos", "unsent"\][^}]*isExcludedFromBackup = true/);
assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
assert.match(fileIn('android', 'data_extraction_rules.xml'), /<device-transfer>[^]*<exclude domain="file"/);

// Whatever a library's own manifest asks of Google must be removed, and so must the scanner's statistics.
const removed = found(manifest, /android:name="(com\.google\.[\w.]+)" tools:node="remove"/g);
const asked = ['expo-camera', 'expo-image-picker'].flatMap((library) => {
  const own = join(dirname(resolve(`${library}/package.json`)), 'android/src/main/AndroidManifest.xml');
  return found(readFileSync(own, 'utf8'), /<(?:service|receiver|meta-data)\s+android:name="(com\.google\.[\w.]+)"/g);
});
assert.deepEqual(
  removed.filter((name) => !name.includes('.datatransport.')),
  asked.sort()
);
assert.ok(removed.some((name) => name.endsWith('.TransportBackendDiscovery')));

const securityConfig = (sourceSet) => read(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`);
assert.match(manifest, /android:networkSecurityConfig="@xml\/network_security_config"/);
assert.deepEqual(found(securityConfig('main'), /<certificates src="(\w+)"/g), ['system', 'user']);
assert.match(securityConfig('main'), /cleartextTrafficPermitted="false"/);
assert.match(securityConfig('debug'), /cleartextTrafficPermitted="true"/);
assert.match(fileIn('android', 'MainApplication.kt'), /\.pingInterval\([^]*loadReactNative\(this\)/);

rmSync(scratch, { recursive: true });
console.log('The native projects have the right permissions, and what each plugin adds.');
