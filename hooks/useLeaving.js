import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useApp from './useApp';

/** Holds the editor open until the store has its last key, then saves. */
const useLeaving = (note) => {
  const navigation = useNavigation();
  const { store } = useApp();

  // A covered web view would keep the keyboard up, and go on taking its keys.
  useEffect(
    () => navigation.addListener('blur', () => note.send({ type: 'blur' })),
    [navigation, note],
  );

  useEffect(() => {
    let stage = 'open';
    return navigation.addListener('beforeRemove', async (event) => {
      if (stage === 'settled') return;
      event.preventDefault();
      if (stage === 'settling') return;
      stage = 'settling';
      note.send({ type: 'blur' });
      await note.settle();
      stage = 'settled';
      store.finishEdits();
      navigation.dispatch(event.data.action);
    });
  }, [navigation, note, store]);
};

export default useLeaving;
