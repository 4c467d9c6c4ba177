import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useApp from '../hooks/useApp';
import useAttempt from '../hooks/useAttempt';
import useBottomInset from '../hooks/useBottomInset';
import useLeaving from '../hooks/useLeaving';
import useSystemBack from '../hooks/useSystemBack';
import { useField, useWatch } from '../hooks/useWatch';
import MoreModal from '../modals/MoreModal';
import RecoverModal from '../modals/RecoverModal';
import ShareModal from '../modals/ShareModal';
import { colors } from '../theme';
import EditorToolBar from './EditorToolBar';
import FindBar from './FindBar';
import HeaderBar from './HeaderBar';
import NoticeMessage from './NoticeMessage';
import NotSavedMessage from './NotSavedMessage';
import PaperCard from './PaperCard';
import PillButton from './PillButton';
import PointingPanel from './PointingPanel';
import SavedChip from './SavedChip';

const POINTED_ALEF = '\u05d0\u05b8\u0594';

const NoteEditor = ({ note, isNew }) => {
  const navigation = useNavigation();
  const { store } = useApp();
  const mode = useField(note, 'mode');
  const isStarted = useField(note, 'isStarted');
  const saveFailure = useWatch(store, () => store.saveFailure(note.id));
  const [dialog, setDialog] = useState(note.canRecover ? 'recover' : null);
  const restore = useAttempt();

  useLeaving(note);
  useSystemBack(mode !== 'write' && note.closePanel);

  useEffect(() => {
    if (isNew && isStarted) note.send({ type: 'focus' });
  }, [isNew, isStarted, note]);

  const toggle = (panel) => () => {
    Keyboard.dismiss();
    if (mode !== panel) return note.openPanel(panel);
    note.closePanel();
    return note.send({ type: 'focus' });
  };

  const afterLastKey = (action) => () => note.settle().then(action);
  const handleClose = () => setDialog(null);

  return (
    <View style={styles.page}>
      <HeaderBar status={<SavedChip note={note} />}>
        <PillButton
          text="Point"
          cap={POINTED_ALEF}
          isOn={mode === 'point'}
          onPress={toggle('point')}
        />
        <PillButton label="Find" icon="search" isOn={mode === 'find'} onPress={toggle('find')} />
        <PillButton label="More" icon="ellipsis-vertical" onPress={() => setDialog('more')} />
      </HeaderBar>
      <NotSavedMessage cause={saveFailure} />
      <EditorToolBar
        note={note}
        onShare={afterLastKey(() => setDialog('share'))}
        onPrint={afterLastKey(() => navigation.navigate('Print', { id: note.id }))}
      />
      {mode === 'find' && <FindBar note={note} />}
      <View style={styles.page}>
        <PaperCard note={note} />
        {restore.failure && <NoticeMessage text={`Restore failed – ${restore.failure}`} />}
      </View>
      {mode === 'point' && <PointingPanel note={note} />}
      <View style={[{ height: useBottomInset() }, mode === 'point' && styles.underPanel]} />

      {dialog === 'more' && (
        <MoreModal
          note={note}
          onDuplicate={afterLastKey(() => navigation.replace('Editor', { id: note.duplicate() }))}
          onRestore={() => restore.run(note.restorePrevious)}
          onCancel={handleClose}
        />
      )}
      {dialog === 'share' && <ShareModal id={note.id} onClose={handleClose} />}
      {dialog === 'recover' && isStarted && <RecoverModal note={note} onClose={handleClose} />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  underPanel: { backgroundColor: colors.header },
});

export default NoteEditor;
