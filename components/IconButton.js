import { StyleSheet } from 'react-native';
import { colors, shadow, sizes } from '../theme';
import BaseButton from './BaseButton';
import Icon from './Icon';

const IconButton = ({ icon, disabled, ...props }) => (
  <BaseButton disabled={disabled} style={[styles.circle, disabled && styles.disabled]} {...props}>
    <Icon name={icon} color={disabled ? colors.header : colors.white} />
  </BaseButton>
);

const styles = StyleSheet.create({
  circle: { borderRadius: sizes.target / 2, backgroundColor: colors.primary, ...shadow },
  disabled: { backgroundColor: colors.tile, boxShadow: 'none' },
});

export default IconButton;
