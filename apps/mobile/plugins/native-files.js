const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Changes the manifest's `<application>` in place. */
exports.withApplication = (config, change) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    change(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults));
    return manifest;
  });

/** Writes `@xml/name` for one of Gradle's source sets. */
exports.withXmlResource = (config, sourceSet, name, xml) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${name}.xml`), xml);
      return project;
    }
  ]);

/** Puts code before a line of Expo's template, once. It throws if a later template no longer has that line. */
exports.insertBefore = (file, line, code) => {
  if (file.modResults.contents.includes(code)) return file;
  if (!file.modResults.contents.includes(line)) throw new Error(`${file.modResults.path} lacks "${line.trim()}"`);
  file.modResults.contents = file.modResults.contents.replace(line, () => `${code}\n${line}`);
  return file;
};
