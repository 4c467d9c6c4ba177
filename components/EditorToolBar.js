import { StyleSheet, View } from 'react-native';
import { useField } from '../hooks/useWatch';
import { space } from '../theme';
import IconButton from './IconButton';
import SizeBar from './SizeBar';

const NoteSizeBar = ({ note }) => (
  <SizeBar
    label="Text size"
    value={useField(note, 'size')}
    onChange={note.setSize}
    style={styles.size}
  />
);

const EditorToolBar = ({ note, onShare, onPrint }) => (
  <View style={styles.bar}>
    <IconButton
      label="Undo"
      icon="arrow-undo"
      disabled={!useField(note, 'canUndo')}
      onPress={() => note.send({ type: 'undo' })}
    />
    <IconButton
      label="Redo"
      icon="arrow-redo"
      disabled={!useField(note, 'canRedo')}
      onPress={() => note.send({ type: 'redo' })}
    />
    <NoteSizeBar note={note} />
    <IconButton label="Share" icon="share-social" onPress={onShare} />
    <IconButton label="Print" icon="print" onPress={onPrint} />
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, marginTop: space.s, marginHorizontal: space.s },
  size: { flex: 1 },
});

export default EditorToolBar;
