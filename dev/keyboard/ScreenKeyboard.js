import { useRef, useState } from 'react';
import config from '../../assets/keyboard/config.json';
import layouts from '../../assets/keyboardLayouts';
import { useWatch } from '../../hooks/useWatch';
import { commitText, focusedField, pressBackspace, pressEnter } from './focusedField';
import KeyCap from './KeyCap';
import { keyboard, system } from './system';

/** Lets the layouts be tried in a browser. It shares no code with the native keyboard. */
const ScreenKeyboard = () => {
  const { selected, theme, keyHeight, languages, lastLanguage } = useWatch(system);
  const field = useWatch(focusedField);
  const [layoutId, setLayoutId] = useState(`${lastLanguage}-letters`);
  const [strip, setStrip] = useState([]);
  const press = useRef(null);
  if (!selected || !field) return null;

  const enabled = layouts.filter(({ language }) => languages.includes(language));
  const layout = enabled.find(({ id }) => id === layoutId) ?? enabled[0];
  const { background, edge, outlined, styles: paints } = config.themes[theme];
  const height = config.rowHeights[keyHeight] - 4;

  const choose = ({ action, output, layout: next, url }) => {
    if (next) setLayoutId(next);
    if (action === 'language') system.update({ lastLanguage: next.split('-')[0] });
    if (action === 'backspace') pressBackspace();
    if (action === 'enter') pressEnter();
    if (url) system.open(url);
    if (output) commitText(output);
  };

  const handleDown = (key) => () => {
    const hold = () => {
      press.current = null;
      if (key.holdAction) keyboard.showPicker();
      else setStrip(key.alternatives);
    };
    const canHold = key.holdAction || key.alternatives.length > 0;
    setStrip([]);
    clearTimeout(press.current?.timer);
    press.current = { key, timer: canHold && setTimeout(hold, config.holdMs) };
  };

  const handleUp = ({ clientX, clientY }) => {
    const under = document.elementFromPoint(clientX, clientY)?.closest('[data-alternative]');
    const entry = under ? strip[under.dataset.alternative] : press.current?.key;
    clearTimeout(press.current?.timer);
    press.current = null;
    if (under) setStrip([]);
    if (entry) choose(entry);
  };

  return (
    <section
      aria-label={layout.name}
      onMouseDown={(event) => event.preventDefault()}
      onPointerUp={handleUp}
      style={{ ...styles.keyboard, background }}
    >
      <div style={styles.strip}>
        {strip.map((entry, index) => (
          <KeyCap
            key={index}
            data-alternative={index}
            entry={entry}
            paint={paints.popup}
            style={{ width: 48, height }}
          />
        ))}
      </div>
      {layout.rows.map((keys, row) => (
        <div key={row} style={{ ...styles.row, height }}>
          {keys
            .filter(({ action }) => action !== 'language' || languages.length > 1)
            .map((key) => (
              <KeyCap
                key={key.id}
                entry={key}
                paint={paints[key.style]}
                onPointerDown={handleDown(key)}
                style={{ flex: key.widthUnits, outline: outlined && `1px solid ${edge}` }}
              />
            ))}
        </div>
      ))}
    </section>
  );
};

const styles = {
  keyboard: { position: 'relative', padding: 2, userSelect: 'none', touchAction: 'none' },
  strip: { position: 'absolute', inset: 'auto 0 100%', display: 'flex', justifyContent: 'center' },
  row: { display: 'flex', gap: 4, padding: 2 },
};

export default ScreenKeyboard;
