import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../theme';
import BaseButton from './BaseButton';
import Icon from './Icon';
import UiText from './UiText';

const MenuButton = ({ label, detail, icon, isDanger, disabled, ...props }) => {
  const ink = isDanger ? colors.white : colors.primary;
  const color = disabled ? colors.header : ink;
  return (
    <BaseButton
      label={label}
      accessibilityHint={detail}
      disabled={disabled}
      style={[styles.row, isDanger && styles.danger]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        <UiText variant="label" color={color}>
          {label}
        </UiText>
        {detail && <UiText variant="small">{detail}</UiText>}
      </View>
    </BaseButton>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.s,
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
  },
  danger: { backgroundColor: colors.danger },
  words: { flex: 1 },
});

export default MenuButton;
