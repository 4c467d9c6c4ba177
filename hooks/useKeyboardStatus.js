import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ignore } from '../notes/failures';
import useApp from './useApp';

const CHECK_MS = 500;

/** Whether the keyboard is `enabled` and `selected`. The system announces neither, so this asks. */
const useKeyboardStatus = () => {
  const { keyboard } = useApp();
  const [enabled, setEnabled] = useState(false);
  const [selected, setSelected] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const check = () =>
        keyboard.status().then((status) => {
          setEnabled(status.enabled);
          setSelected(status.selected);
        }, ignore);
      check();
      const timer = setInterval(check, CHECK_MS);
      return () => clearInterval(timer);
    }, [keyboard]),
  );

  return { enabled, selected };
};

export default useKeyboardStatus;
