import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, space } from '../theme';

/** A strip under the header that holds a field and its buttons. */
const TileBar = ({ children }) => <View style={styles.bar}>{children}</View>;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.s,
    marginHorizontal: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
    ...shadow,
  },
});

export default TileBar;
