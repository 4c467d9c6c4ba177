import { EditorView } from '@codemirror/view';
import { LINE_HEIGHT, OVERHANG } from '../hebrew/typesetting';
import { colors, fonts, radii, space } from '../theme';

const highlight = (backgroundColor) => ({ backgroundColor, borderRadius: `${radii.chip}px` });

export const look = [
  EditorView.lineWrapping,
  EditorView.theme({
    '&': { height: '100%', color: colors.ink },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      fontFamily: `${fonts.text}, serif`,
      lineHeight: LINE_HEIGHT,
      overflowX: 'hidden',
      // A pinch is the app's, to change the size.
      touchAction: 'pan-y',
    },
    '.cm-content': {
      padding: '0.3em 0',
      caretColor: colors.ink,
      '-webkit-tap-highlight-color': 'transparent',
    },
    '.cm-line': { padding: `0 max(${space.l}px, ${OVERHANG}em)` },
    '.pointing': { userSelect: 'none', '-webkit-user-select': 'none' },
    '.match': highlight(colors.tile),
    '.current': highlight(colors.success),
  }),
];
