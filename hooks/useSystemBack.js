import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While this page is in front, Android's Back calls `onBack` instead of leaving it. */
const useSystemBack = (onBack) =>
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const watch = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => watch.remove();
    }, [onBack]),
  );

export default useSystemBack;
