// Paper's Babel plugin does not know its themes, so importing them by name would bundle all of Paper.
declare module 'react-native-paper/lib/module/styles/themes' {
  export { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
}
