'use dom';

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { layOutPages } from './pages';
import useTextFont from './useTextFont';

const PreviewSurface = ({ layout, onStart, onPages }) => {
  const host = useRef(null);
  const [hasFont] = useTextFont();
  const [note, setNote] = useState(null);
  const { size, margin } = layout;
  const { width, height } = layout.paper;

  const start = useEffectEvent(async () => onStart());
  const reportPages = useEffectEvent((count) => onPages(count));

  useEffect(() => {
    start().then(setNote);
  }, []);

  useEffect(() => {
    if (!hasFont || !note) return undefined;
    const observer = new ResizeObserver(([{ target }]) =>
      reportPages(layOutPages(target, note, { size, margin, paper: { width, height } })),
    );
    observer.observe(host.current, { box: 'border-box' });
    return () => observer.disconnect();
  }, [hasFont, note, size, margin, width, height]);

  return (
    <div
      ref={host}
      role="region"
      aria-label="Pages"
      tabIndex={0}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto hidden',
        scrollSnapType: 'x mandatory',
      }}
    />
  );
};

export default PreviewSurface;
