import { ScrollView, StyleSheet } from 'react-native';
import useBottomInset from '../hooks/useBottomInset';
import { space } from '../theme';

/** A page's cards, scrolling clear of the keyboard and the navigation bar. */
const CardList = ({ children, ...props }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    style={{ marginBottom: useBottomInset() }}
    contentContainerStyle={styles.content}
    {...props}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: space.s, padding: space.m },
});

export default CardList;
