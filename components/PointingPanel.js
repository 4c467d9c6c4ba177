import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasMark } from '../hebrew/pointing';
import { COMMON_KEYS, MORE_KEYS } from '../hebrew/pointingKeys';
import useApp from '../hooks/useApp';
import { useField } from '../hooks/useWatch';
import { ignore } from '../notes/failures';
import { colors, radii, space } from '../theme';
import KeyButton from './KeyButton';
import LetterBar from './LetterBar';
import MarkButton from './MarkButton';
import UiText from './UiText';

const AUTO_HINT = 'Tap the vowel last: Auto then moves to the next letter.';
const MANUAL_HINT = 'Hold a vowel or an accent to add a second one.';

const rowsOf = (keys, width) =>
  Array.from({ length: Math.ceil(keys.length / width) }, (_, row) =>
    keys.slice(row * width, (row + 1) * width),
  );

const COMMON_ROWS = rowsOf(COMMON_KEYS, 8);
const MORE_ROWS = rowsOf(MORE_KEYS, 7);

const ToggleKey = ({ text, isOn, ...props }) => (
  <KeyButton isOn={isOn} {...props}>
    <UiText allowFontScaling={false} variant="tag" color={isOn ? colors.white : colors.primary}>
      {text}
    </UiText>
  </KeyButton>
);

const PointingPanel = ({ note }) => {
  const { settings } = useApp();
  const autoAdvance = useField(settings, 'autoAdvance');
  const pointed = useField(note, 'pointed');
  const [isMore, setIsMore] = useState(false);

  const handleMark = useCallback(
    (mark, isSecond) => note.send({ type: 'mark', mark, isSecond, autoAdvance }),
    [autoAdvance, note],
  );
  const handleAuto = () => settings.update({ autoAdvance: !autoAdvance }).catch(ignore);

  if (!pointed) {
    return (
      <View style={styles.panel}>
        <UiText style={styles.purpose}>
          This panel puts vowels and trop on Hebrew letters. Type or paste some letters first, then
          tap Point.
        </UiText>
      </View>
    );
  }

  const rows = isMore ? MORE_ROWS : COMMON_ROWS;
  return (
    <View style={styles.panel}>
      <LetterBar note={note} pointed={pointed} hint={autoAdvance ? AUTO_HINT : MANUAL_HINT} />
      {rows.map((keys, row) => (
        <View key={row} style={styles.row}>
          {keys.map((definition) => (
            <MarkButton
              key={definition.name}
              definition={definition}
              isOn={hasMark(pointed, definition.mark)}
              isNamed={isMore}
              onMark={handleMark}
            />
          ))}
          {row === rows.length - 1 && (
            <>
              <ToggleKey
                text="More"
                label="More marks"
                isOn={isMore}
                onPress={() => setIsMore(!isMore)}
              />
              <ToggleKey text="Auto" label="Auto" isOn={autoAdvance} onPress={handleAuto} />
            </>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: 4,
    padding: space.xs,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.header,
  },
  row: { flexDirection: 'row-reverse', gap: 4 },
  purpose: { padding: space.l, textAlign: 'center' },
});

export default PointingPanel;
