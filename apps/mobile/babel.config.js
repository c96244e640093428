module.exports = {
  presets: ['babel-preset-expo'],
  // It leaves the components of Paper that the app does not use out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } }
};
