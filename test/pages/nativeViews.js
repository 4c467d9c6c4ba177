// Jest runs no web view. Everything above one is real, Expo's wrapper for DOM components too.
jest.mock('react-native-webview', () => ({ WebView: require('./WebViewDouble').default }));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Expo's wrapper asks where the bundle came from, to load its page from there.
require('react-native').NativeModules.SourceCode.getConstants = () => ({
  scriptURL: 'assets://index.android.bundle',
});
