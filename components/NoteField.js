import { StyleSheet, TextInput } from 'react-native';
import { paragraphDirection } from '../hebrew/direction';
import { OVERHANG } from '../hebrew/typesetting';
import { oneLine } from '../notes/fileFormat';
import { BAR_FONT_SCALE, colors, fonts, radii, sizes } from '../theme';

/** One line of the user's text, in the bundled font and its own direction. */
const NoteField = ({
  label,
  value,
  onChangeText,
  direction,
  size = 20,
  isBoxed,
  style,
  ...props
}) => {
  const isRightToLeft = paragraphDirection(value, direction) === 'rtl';
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={(text) => onChangeText(oneLine(text))}
      autoCorrect={false}
      autoComplete="off"
      disableFullscreenUI
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      placeholderTextColor={colors.muted}
      style={[
        styles.field,
        isBoxed && styles.box,
        isRightToLeft && styles.rightToLeft,
        { fontSize: size, paddingHorizontal: size * OVERHANG },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  field: {
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: 0,
    fontFamily: fonts.text,
    color: colors.ink,
    textAlign: 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  box: { height: sizes.button, borderRadius: radii.card, backgroundColor: colors.tile },
  rightToLeft: { textAlign: 'right' },
});

export default NoteField;
