declare module '*.png' {
  const asset: number;
  export default asset;
}

/** Paper's Babel plugin does not know these two, and would bundle all of Paper for them. */
declare module 'react-native-paper/lib/module/styles/themes' {
  import type { MD3Theme } from 'react-native-paper';
  export const MD3LightTheme: MD3Theme;
  export const MD3DarkTheme: MD3Theme;
}
