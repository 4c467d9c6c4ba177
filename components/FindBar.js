import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useField } from '../hooks/useWatch';
import { space } from '../theme';
import FlatButton from './FlatButton';
import NoteField from './NoteField';
import PillButton from './PillButton';
import SearchBar from './SearchBar';
import TileBar from './TileBar';
import UiText from './UiText';

const FindBar = ({ note }) => {
  const query = useField(note, 'query');
  const count = useField(note, 'matchCount');
  const index = useField(note, 'matchIndex');
  // Opened from a search of all notes, the match matters more than the keyboard.
  const [wantsKeyboard] = useState(Boolean(note.get().isStarted));
  const [isReplacing, setIsReplacing] = useState(false);
  const [text, setText] = useState('');

  const step = (by) => () => note.send({ type: 'stepMatch', by });
  const replace = (type) => () => note.send({ type, text });

  return (
    <>
      <SearchBar
        label="Find text"
        placeholder="Find"
        autoFocus={wantsKeyboard}
        blurOnSubmit={false}
        value={query}
        onChangeText={note.setQuery}
        onSubmitEditing={step(1)}
      >
        <UiText inBar variant="tag" aria-live="polite">
          {query && (count ? `${index + 1} of ${count}` : 'No matches')}
        </UiText>
        <FlatButton label="Previous match" icon="chevron-up" disabled={!count} onPress={step(-1)} />
        <FlatButton label="Next match" icon="chevron-down" disabled={!count} onPress={step(1)} />
        <FlatButton
          label="Show replace"
          icon="swap-horizontal"
          isOn={isReplacing}
          onPress={() => setIsReplacing(!isReplacing)}
        />
      </SearchBar>
      {isReplacing && (
        <TileBar>
          <NoteField
            label="Replace with"
            placeholder="Replace with"
            autoCapitalize="none"
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
          <View style={styles.buttons}>
            <PillButton text="Replace" disabled={!count} onPress={replace('replace')} />
            <PillButton
              text="All"
              label="Replace all"
              disabled={!count}
              onPress={replace('replaceAll')}
            />
          </View>
        </TileBar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  buttons: { flexDirection: 'row', gap: space.xs },
});

export default FindBar;
