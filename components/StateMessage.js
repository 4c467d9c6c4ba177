import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import UiText from './UiText';

/** Fills a page that has nothing else to show: what is the matter, and buttons for what to do. */
const StateMessage = ({ picture, title, text, style, children }) => (
  <ScrollView contentContainerStyle={[styles.content, style]} keyboardShouldPersistTaps="handled">
    {picture}
    <UiText
      role="heading"
      aria-level={2}
      aria-live="polite"
      variant="heading"
      style={styles.centred}
    >
      {title}
    </UiText>
    <UiText style={styles.centred}>{text}</UiText>
    <View style={styles.actions}>{children}</View>
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.s, padding: space.l + space.s },
  centred: { textAlign: 'center' },
  actions: { gap: space.s, marginTop: space.m },
});

export default StateMessage;
