import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../theme';
import BaseButton from './BaseButton';
import UiText from './UiText';

/** One of a few. `choices` maps each value to its words. */
const ChoiceBar = ({ label, choices, value, inBar, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.bar}>
    {Object.entries(choices).map(([choice, text]) => (
      <BaseButton
        key={choice}
        label={text}
        accessibilityRole="radio"
        aria-checked={choice === value}
        onPress={() => onChange(choice)}
        style={[styles.choice, choice === value && styles.chosen]}
      >
        <UiText
          inBar={inBar}
          variant="label"
          style={[styles.text, choice === value && styles.chosenText]}
        >
          {text}
        </UiText>
      </BaseButton>
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.primary },
  text: { fontSize: 14, textAlign: 'center' },
  chosenText: { color: colors.white },
});

export default ChoiceBar;
