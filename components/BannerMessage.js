import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, shadow, space } from '../theme';
import Icon from './Icon';
import UiText from './UiText';

const TONES = {
  danger: { icon: 'warning', backgroundColor: colors.danger },
  info: { icon: 'information-circle', backgroundColor: colors.primary },
};

const BannerMessage = ({ text, tone = 'danger', style }) => {
  // A phone's screen reader says nothing of an alert that merely appears.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  const { icon, backgroundColor } = TONES[tone];
  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={18} color={colors.white} />
      <UiText variant="label" color={colors.white} numberOfLines={5} style={styles.text}>
        {text}
      </UiText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radii.card,
    ...shadow,
  },
  text: { flex: 1, fontSize: 13 },
});

export default BannerMessage;
