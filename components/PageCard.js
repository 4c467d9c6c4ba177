import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** A covered page stays laid out. In a browser it must also be put out of the Tab key's reach. */
const PageCard = ({ children }) => (
  <View style={[styles.page, !useIsFocused() && styles.covered]}>{children}</View>
);

const styles = StyleSheet.create({
  page: { flex: 1 },
  covered: { visibility: 'hidden' },
});

export default PageCard;
