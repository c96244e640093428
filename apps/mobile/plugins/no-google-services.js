const { withApplication } = require('./native-files');

const TRANSPORT = 'com.google.android.datatransport.runtime';

/** What the libraries would add to the manifest to call Google. The scanner's model is in the app, and needs none. */
const REMOVED = {
  service: [
    // These two, and the receiver, send the scanner's usage statistics.
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
    // This asks Play services to download a photo picker. Without one, Android's file picker opens.
    'com.google.android.gms.metadata.ModuleDependencies'
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  // This asks Play services to download Google's own scanner screen, which the app never opens.
  'meta-data': ['com.google.mlkit.vision.DEPENDENCIES']
};

module.exports = (config) =>
  withApplication(config, (application) => {
    for (const [tag, names] of Object.entries(REMOVED)) {
      const others = (application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name']));
      application[tag] = [...others, ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }))];
    }
  });
