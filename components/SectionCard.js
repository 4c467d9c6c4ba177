import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, space } from '../theme';
import UiText from './UiText';

const SectionCard = ({ title, text, badge, children }) => (
  <View style={styles.card}>
    <View style={styles.top}>
      <UiText role="heading" aria-level={2} variant="label" style={styles.title}>
        {title}
      </UiText>
      {badge}
    </View>
    {text && <UiText variant="small">{text}</UiText>}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    padding: space.m,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
    ...shadow,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { flex: 1, fontSize: 16 },
});

export default SectionCard;
