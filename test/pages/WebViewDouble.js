import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Shows the test its props, and a `native` side that records what it is told. */
const WebViewDouble = ({ ref, ...props }) => {
  const [native] = useState(() => ({ injectJavaScript: jest.fn(), requestFocus: jest.fn() }));
  useImperativeHandle(ref, () => native, [native]);
  return <View testID="web view" native={native} {...props} />;
};

export default WebViewDouble;
