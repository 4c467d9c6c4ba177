import { StyleSheet, TouchableOpacity } from 'react-native';
import { sizes } from '../theme';

/** What every control shares: a role, a label and a thumb's room. A toggle also has `isOn`. */
const BaseButton = ({ label, isOn, style, ...props }) => (
  <TouchableOpacity
    accessibilityRole="button"
    aria-label={label}
    aria-pressed={isOn}
    accessibilityState={{ selected: isOn }}
    activeOpacity={0.6}
    style={[styles.button, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default BaseButton;
