import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useField } from '../hooks/useWatch';
import TextSurface from '../surface/TextSurface';
import FailureMessage from './FailureMessage';
import LoadingMessage from './LoadingMessage';

export const START_MS = 15000;

// Each render of a DOM component sends its props over the bridge again.
const SteadySurface = memo(TextSurface);

/** One life of the text surface, from its start to its failure or death. */
const BodySurface = ({ note, dom, onRestart }) => {
  const surface = useRef(null);
  const isStarted = useField(note, 'isStarted');
  const [hasFailed, setHasFailed] = useState(false);
  const handleFail = useCallback(() => setHasFailed(true), []);

  useEffect(
    () =>
      note.connect((command) => {
        // Focus from script alone does not raise Android's keyboard.
        if (command.type === 'focus') surface.current?.requestFocus?.();
        surface.current?.run?.(command);
      }),
    [note],
  );

  useEffect(() => {
    const timer = isStarted ? null : setTimeout(handleFail, START_MS);
    return () => clearTimeout(timer);
  }, [handleFail, isStarted]);

  if (hasFailed) {
    return (
      <FailureMessage
        title="The editor didn't start"
        text="Your note has not been changed."
        onAction={onRestart}
      />
    );
  }

  return (
    <>
      <SteadySurface
        ref={surface}
        dom={dom}
        onStart={note.start}
        onReport={note.receive}
        onFail={handleFail}
      />
      {!isStarted && <LoadingMessage label="Opening the note" style={StyleSheet.absoluteFill} />}
    </>
  );
};

export default BodySurface;
