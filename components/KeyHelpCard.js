import { StyleSheet, View } from 'react-native';
import { codePointsOf } from '../hebrew/marks';
import { colors, radii, sizes, space } from '../theme';
import CapText from './CapText';
import Icon from './Icon';
import UiText from './UiText';

const Entry = ({ entry: { label, icon, name, output }, lead = '', style }) => (
  <View accessible style={[styles.entry, style]}>
    <View style={styles.cap}>
      {icon ? <Icon name={icon} /> : <CapText size={22}>{label}</CapText>}
    </View>
    <View style={styles.words}>
      <UiText variant="small">{lead + name}</UiText>
      {output !== '' && (
        <UiText variant="tag" color={colors.muted}>
          {codePointsOf(output)}
        </UiText>
      )}
    </View>
  </View>
);

/** A key of a layout file, and what its long press offers. */
const KeyHelpCard = ({ definition }) => (
  <>
    <Entry entry={definition} />
    {definition.alternatives.map((entry, index) => (
      <Entry key={index} entry={entry} lead="Hold: " style={styles.alternative} />
    ))}
  </>
);

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  alternative: { marginLeft: space.l + space.s },
  cap: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.button,
    height: sizes.target,
    borderRadius: radii.pill,
    backgroundColor: colors.tile,
  },
  words: { flex: 1 },
});

export default KeyHelpCard;
