import { StyleSheet } from 'react-native';
import { colors, radii, shadow, sizes, space } from '../theme';
import BaseButton from './BaseButton';
import Icon from './Icon';
import UiText from './UiText';

const TONES = {
  primary: [colors.primary, colors.white],
  quiet: [colors.tile, colors.primary],
  danger: [colors.danger, colors.white],
  disabled: [colors.tile, colors.header],
};

const ActionButton = ({ label, icon, tone = 'primary', disabled, style, ...props }) => {
  const [backgroundColor, color] = TONES[disabled ? 'disabled' : tone];
  return (
    <BaseButton
      label={label}
      disabled={disabled}
      style={[styles.button, { backgroundColor }, !disabled && shadow, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} />}
      <UiText variant="label" color={color} style={styles.text}>
        {label}
      </UiText>
    </BaseButton>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: space.s,
    minHeight: sizes.button,
    paddingHorizontal: space.m,
    borderRadius: radii.card,
  },
  text: { flexShrink: 1, textAlign: 'center', textTransform: 'uppercase' },
});

export default ActionButton;
