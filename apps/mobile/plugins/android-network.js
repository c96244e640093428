const { withMainApplication } = require('expo/config-plugins');
const { insertBefore, withApplication, withXmlResource } = require('./native-files');

/** Android apps ignore a certificate authority that the phone's owner has installed, unless they ask for it. */
const securityConfig = (cleartext) => `<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** This file overrides the template's leave for debug builds to use plain HTTP, so they get a copy that gives it. */
const CLEARTEXT = { main: false, debug: true, debugOptimized: true };

/**
 * React Native's client has no timeouts, and giving up on a request leaves its HTTP/2 connection in use. Without a
 * ping, every later request would go down a connection that died with the signal.
 */
const PING = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder(this)
        .pingInterval(15, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

module.exports = (config) => {
  for (const [sourceSet, cleartext] of Object.entries(CLEARTEXT)) {
    config = withXmlResource(config, sourceSet, 'network_security_config', securityConfig(cleartext));
  }
  config = withApplication(config, ({ $ }) => ($['android:networkSecurityConfig'] = '@xml/network_security_config'));
  return withMainApplication(config, (file) => insertBefore(file, '    loadReactNative(this)', PING));
};
