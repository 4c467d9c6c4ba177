import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../theme';
import NoteText from './NoteText';

/** Names the note that a dialog is about. */
const HeadingCard = ({ heading }) => (
  <View style={styles.card}>
    <NoteText direction={heading.direction} size={22} numberOfLines={2} style={styles.text}>
      {heading.text}
    </NoteText>
  </View>
);

const styles = StyleSheet.create({
  card: { padding: space.xs, borderRadius: radii.card, backgroundColor: colors.tile },
  text: { textAlign: 'center' },
});

export default HeadingCard;
