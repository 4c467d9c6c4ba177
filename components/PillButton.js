import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../theme';
import BaseButton from './BaseButton';
import CapText from './CapText';
import Icon from './Icon';
import UiText from './UiText';

/** A header's button: any of a pointed letter (`cap`), `text` and an `icon`. */
const PillButton = ({ cap, text, icon, label = text, isOn, disabled, ...props }) => {
  const color = isOn ? colors.primary : colors.white;
  return (
    <BaseButton
      label={label}
      isOn={isOn}
      disabled={disabled}
      style={[styles.pill, isOn && styles.on, disabled && styles.disabled]}
      {...props}
    >
      {cap && (
        <View style={styles.cap}>
          <CapText size={20} color={color}>
            {cap}
          </CapText>
        </View>
      )}
      {text && (
        <UiText inBar variant="label" color={color}>
          {text}
        </UiText>
      )}
      {icon && <Icon name={icon} color={color} />}
    </BaseButton>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  on: { backgroundColor: colors.paper },
  disabled: { backgroundColor: colors.header },
  cap: { width: 16 },
});

export default PillButton;
