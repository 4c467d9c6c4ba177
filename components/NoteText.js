import { StyleSheet, Text } from 'react-native';
import { charNamed } from '../hebrew/marks';
import { LINE_HEIGHT, OVERHANG } from '../hebrew/typesetting';
import { colors, fonts } from '../theme';

const LEADS = { rtl: charNamed('RLM'), ltr: charNamed('LRM') };

/** One paragraph of the user's text. Android ignores `writingDirection`, so a mark sets it. */
const NoteText = ({ direction, size, style, children, ...props }) => (
  <Text
    style={[
      styles.text,
      styles[direction],
      { fontSize: size, lineHeight: size * LINE_HEIGHT, paddingHorizontal: size * OVERHANG },
      style,
    ]}
    {...props}
  >
    {LEADS[direction]}
    {children}
  </Text>
);

const styles = StyleSheet.create({
  text: { fontFamily: fonts.text, color: colors.ink },
  rtl: { textAlign: 'right' },
  ltr: { textAlign: 'left' },
});

export default NoteText;
