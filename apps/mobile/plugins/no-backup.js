// A backup would hand the factory's photos to a hosted service, and restoring it would bring back edits already sent.
const { withAppDelegate } = require('expo/config-plugins');
const { insertBefore, withApplication, withXmlResource } = require('./native-files');

/** The folders of `platform/photo-files.ts` and `platform/second-home.ts`. AsyncStorage excludes its own. */
const EXCLUDE_FROM_ICLOUD = `    for name in ["photos", "unsent"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }
`;

/** From Android 12, `allowBackup` no longer stops a copy to a new phone, which would then send the same queue. */
const NOTHING = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${NOTHING}
  </cloud-backup>
  <device-transfer>
${NOTHING}
  </device-transfer>
</data-extraction-rules>
`;

module.exports = (config) => {
  config = withAppDelegate(config, (file) =>
    insertBefore(file, '    let delegate = ReactNativeDelegate()', EXCLUDE_FROM_ICLOUD)
  );
  config = withXmlResource(config, 'main', 'data_extraction_rules', EXTRACTION_RULES);
  return withApplication(config, ({ $ }) => ($['android:dataExtractionRules'] = '@xml/data_extraction_rules'));
};
