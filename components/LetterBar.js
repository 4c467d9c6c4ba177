import { ScrollView, StyleSheet, View } from 'react-native';
import { nameOf } from '../hebrew/marks';
import { splitLetter } from '../hebrew/pointing';
import { useField } from '../hooks/useWatch';
import { colors, radii, shadow, space } from '../theme';
import BaseButton from './BaseButton';
import CapText from './CapText';
import Icon from './Icon';
import IconButton from './IconButton';
import UiText from './UiText';

const MarkChip = ({ mark, onRemove }) => (
  <BaseButton label={`Remove ${nameOf(mark)}`} onPress={onRemove}>
    <View style={styles.chip}>
      <UiText inBar variant="tag">
        {nameOf(mark)}
      </UiText>
      <Icon name="close" size={14} />
    </View>
  </BaseButton>
);

/** The letter being pointed, with its marks by name. Hebrew runs leftwards, so Next is on the left. */
const LetterBar = ({ note, pointed, hint }) => {
  const controls = useField(note, 'controlsBefore');
  const marks = [...controls, ...splitLetter(pointed).marks];

  const send = (type, options) => () => note.send({ type, ...options });

  return (
    <View style={styles.bar}>
      <IconButton label="Next letter" icon="chevron-back" onPress={send('nextLetter')} />
      {marks.length > 0 ? (
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.chips}>
          {marks.map((mark, index) => (
            <MarkChip
              key={index}
              mark={mark}
              onRemove={send('removeMark', { index: index - controls.length })}
            />
          ))}
        </ScrollView>
      ) : (
        <UiText inBar variant="small" style={styles.hint}>
          {hint}
        </UiText>
      )}
      <View accessible role="img" aria-label={`Letter ${pointed}`} style={styles.letter}>
        <CapText size={38}>{pointed}</CapText>
      </View>
      <IconButton label="Previous letter" icon="chevron-forward" onPress={send('previousLetter')} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chips: { flexGrow: 1, justifyContent: 'flex-end', gap: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 36,
    paddingLeft: 7,
    paddingRight: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.tile,
  },
  hint: { flex: 1, fontSize: 12, lineHeight: 15, textAlign: 'center' },
  letter: { width: 56, borderRadius: radii.card, backgroundColor: colors.paper, ...shadow },
});

export default LetterBar;
