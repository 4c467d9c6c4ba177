import { Linking } from 'react-native';

const links = {
  /** Calls `listener` with the link that started the app, if any, and with each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then(listener);
    const watch = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => watch.remove();
  },
};

export default links;
