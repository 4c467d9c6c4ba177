import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../components/ActionButton';
import EmptyListMessage from '../components/EmptyListMessage';
import FailureMessage from '../components/FailureMessage';
import HeaderBar from '../components/HeaderBar';
import LoadingMessage from '../components/LoadingMessage';
import NoteList from '../components/NoteList';
import NotSavedMessage from '../components/NotSavedMessage';
import PillButton from '../components/PillButton';
import SearchPanel from '../components/SearchPanel';
import useApp from '../hooks/useApp';
import useBottomInset from '../hooks/useBottomInset';
import useRecords from '../hooks/useRecords';
import useTransfer from '../hooks/useTransfer';
import { useWatch } from '../hooks/useWatch';
import MenuModal from '../modals/MenuModal';
import RowActionsModal from '../modals/RowActionsModal';
import TransferModal from '../modals/TransferModal';
import { counted } from '../notes/wording';
import { space } from '../theme';

const NotesPage = ({ navigation }) => {
  const { store, keyboard } = useApp();
  const { transfer, start, dismiss } = useTransfer();
  const records = useRecords(useIsFocused() && !transfer?.progress);
  const isStarted = useWatch(store, store.isStarted);
  const startFailure = useWatch(store, store.startFailure);
  const saveFailure = useWatch(store, store.saveFailure);
  const [isSearching, setIsSearching] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [pressedRow, setPressedRow] = useState(null);
  const rows = useMemo(() => records.map((record) => ({ record })), [records]);

  const goTo = (page) => () => navigation.navigate(page);

  // The second tap of a double tap can land before the editor covers the list.
  const handleOpen = useCallback(
    (params) => navigation.isFocused() && navigation.navigate('Editor', params),
    [navigation],
  );
  const handleNew = () => navigation.isFocused() && handleOpen({ id: store.create(), isNew: true });

  const renderNotes = () => {
    const handlers = { onOpen: handleOpen, onActions: setPressedRow };
    if (isSearching) {
      return <SearchPanel records={records} onClose={() => setIsSearching(false)} {...handlers} />;
    }
    if (rows.length > 0) {
      const count = counted(rows.length, 'note');
      return <NoteList rows={rows} count={count} remark="Newest first" {...handlers} />;
    }
    if (startFailure) {
      const text = `Nothing has been removed. The cause: ${startFailure}`;
      return <FailureMessage title="Can't list your notes" text={text} onAction={store.start} />;
    }
    if (!isStarted) return <LoadingMessage label="Loading notes" />;
    return (
      <EmptyListMessage onCreate={handleNew} onSetUpKeyboard={keyboard && goTo('KeyboardSetup')} />
    );
  };

  return (
    <View style={[styles.page, { marginBottom: useBottomInset() }]}>
      <HeaderBar title="Notes" hasBack={false}>
        <PillButton
          label="Search notes"
          icon="search"
          isOn={isSearching}
          onPress={() => setIsSearching(!isSearching)}
        />
        <PillButton text="Menu" icon="menu" onPress={() => setIsMenuOpen(true)} />
      </HeaderBar>
      <NotSavedMessage cause={saveFailure} />
      {renderNotes()}
      {!isSearching && (
        <ActionButton label="New" icon="add" onPress={handleNew} style={styles.new} />
      )}

      {isMenuOpen && (
        <MenuModal
          title="Pintele"
          entries={[
            {
              label: 'Import',
              detail: 'Copy .txt files in',
              icon: 'download',
              onPress: () => start('import'),
            },
            {
              label: 'Export all',
              detail: 'Copy every note to a folder',
              icon: 'folder-open',
              disabled: rows.length === 0,
              onPress: () => start('export'),
            },
            keyboard && { label: 'Keyboard setup', icon: 'keypad', onPress: goTo('KeyboardSetup') },
            { label: 'Settings', icon: 'settings', onPress: goTo('Settings') },
          ]}
          onCancel={() => setIsMenuOpen(false)}
        />
      )}
      {pressedRow && <RowActionsModal row={pressedRow} onClose={() => setPressedRow(null)} />}
      {transfer && <TransferModal transfer={transfer} onClose={dismiss} />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  new: { position: 'absolute', right: space.m, bottom: space.m, paddingHorizontal: space.l },
});

export default NotesPage;
