'use dom';

import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';
import { createEditor } from './editor';
import useTextFont from './useTextFont';

// No text comes in as a prop. A restarted web view gets its first props again, and Android pastes
// those into a script unescaped.
const TextSurface = ({ ref, onStart, onReport, onFail }) => {
  const parent = useRef(null);
  const editor = useRef(null);
  const [hasFont, fontError] = useTextFont();

  const start = useEffectEvent(() => onStart());
  const report = useEffectEvent((message) => onReport(message));
  const fail = useEffectEvent(() => onFail());

  useEffect(() => {
    if (fontError) fail();
    if (!hasFont) return undefined;
    let isMounted = true;
    const open = async () => {
      const note = await start();
      if (isMounted) editor.current = createEditor(parent.current, note, report);
    };
    open().catch(() => fail());
    return () => {
      isMounted = false;
      editor.current?.destroy();
      editor.current = null;
    };
  }, [hasFont, fontError]);

  useDOMImperativeHandle(ref, () => ({ run: (command) => void editor.current?.run(command) }), []);

  return <div ref={parent} style={{ position: 'absolute', inset: 0 }} />;
};

export default TextSurface;
