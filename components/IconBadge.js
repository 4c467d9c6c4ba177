import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import Icon from './Icon';

const IconBadge = ({ icon, tone = 'primary' }) => (
  <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
    <Icon name={icon} size={30} color={colors.white} />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: 30,
  },
});

export default IconBadge;
