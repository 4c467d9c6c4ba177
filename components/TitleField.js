import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TITLE_LIMIT } from '../notes/limits';
import { UNTITLED } from '../notes/wording';
import { colors, space } from '../theme';
import NoteField from './NoteField';
import UiText from './UiText';

// `maxLength` would cut a paste without a word, perhaps between a letter and its marks.
const TitleField = ({ onChangeText, ...props }) => {
  const [wasTooLong, setWasTooLong] = useState(false);

  const handleChange = (title) => {
    setWasTooLong(title.length > TITLE_LIMIT);
    if (title.length <= TITLE_LIMIT) onChangeText(title);
  };

  return (
    <View>
      <NoteField label="Note title" placeholder={UNTITLED} onChangeText={handleChange} {...props} />
      {wasTooLong && (
        <UiText role="alert" aria-live="polite" variant="small" style={styles.error}>
          A title holds at most {TITLE_LIMIT} characters, marks included.
        </UiText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  error: { padding: space.xs, textAlign: 'center', color: colors.danger },
});

export default TitleField;
