import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme';
import NoteCard from './NoteCard';
import UiText from './UiText';

/** `rows` are `{ record }`, or a search's hits. */
const NoteList = ({ rows, count, remark, onOpen, onActions }) => (
  <FlatList
    data={rows}
    keyExtractor={({ record }) => record.id}
    renderItem={({ item }) => <NoteCard {...item} onOpen={onOpen} onActions={onActions} />}
    initialNumToRender={8}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    ListHeaderComponent={
      <View style={styles.captions}>
        <UiText variant="tag" aria-live="polite" style={styles.caption}>
          {count}
        </UiText>
        <UiText variant="tag" style={styles.caption}>
          {remark}
        </UiText>
      </View>
    }
  />
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.m, paddingBottom: sizes.button + 2 * space.m },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.m,
    paddingBottom: space.s,
  },
  caption: { letterSpacing: 0.5, textTransform: 'uppercase' },
});

export default NoteList;
