import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Icon from './Icon';
import NoteField from './NoteField';
import TileBar from './TileBar';

const SearchBar = ({ children, ...field }) => (
  <TileBar>
    <View style={styles.icon}>
      <Icon name="search" size={18} />
    </View>
    <NoteField
      autoFocus
      autoCapitalize="none"
      enterKeyHint="search"
      style={styles.field}
      {...field}
    />
    {children}
  </TileBar>
);

const styles = StyleSheet.create({
  icon: { paddingLeft: space.s },
  field: { flex: 1 },
});

export default SearchBar;
