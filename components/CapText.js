import { StyleSheet } from 'react-native';
import NoteText from './NoteText';

const HEBREW = /[\u0591-\u05f4\ufb1d-\ufb4f]/;

const WORD = /[A-Za-zא-ת]{3}/;
const WORD_SCALE = 0.65;

/** A letter or mark on a key or tile, which is a picture and keeps its size. */
const CapText = ({ children, size, color }) => (
  <NoteText
    aria-hidden
    allowFontScaling={false}
    // In text that may wrap, Chromium stops shaping at the ZWNJ and the mark misses its circle.
    numberOfLines={1}
    ellipsizeMode="clip"
    direction={HEBREW.test(children) ? 'rtl' : 'ltr'}
    size={WORD.test(children) ? size * WORD_SCALE : size}
    style={[styles.cap, color && { color }]}
  >
    {children}
  </NoteText>
);

const styles = StyleSheet.create({
  cap: { alignSelf: 'stretch', textAlign: 'center', paddingHorizontal: 0 },
});

export default CapText;
