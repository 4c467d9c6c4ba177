import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the screen's foot is covered. Edge to edge, Android makes no room for its keyboard. */
const useBottomInset = () => {
  const { bottom } = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(() => Keyboard.metrics?.()?.height ?? 0);

  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardDidShow', (event) => setKeyboard(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);

  // Android measures its keyboard from the top of the navigation bar, iOS from the screen's edge.
  return Math.max(bottom, Platform.OS === 'android' ? keyboard + bottom : keyboard);
};

export default useBottomInset;
