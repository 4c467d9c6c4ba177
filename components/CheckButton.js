import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import BaseButton from './BaseButton';
import Icon from './Icon';
import UiText from './UiText';

/** A setting that is on or off. The whole row is the target. */
const CheckButton = ({ label, value, disabled, onChange }) => (
  <BaseButton
    label={label}
    accessibilityRole="checkbox"
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <UiText style={styles.text}>{label}</UiText>
    <Icon
      name={value ? 'checkbox' : 'square-outline'}
      size={28}
      color={disabled ? colors.header : colors.primary}
    />
  </BaseButton>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  text: { flex: 1 },
});

export default CheckButton;
