const { withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB unless this property is set. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: '256' }
    ];
    return gradle;
  });
