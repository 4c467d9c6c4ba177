import { useCallback } from 'react';
import DirectionBar from '../components/DirectionBar';
import UiText from '../components/UiText';
import useApp from '../hooks/useApp';
import useLoaded from '../hooks/useLoaded';
import { useField } from '../hooks/useWatch';
import MenuModal from './MenuModal';

const MoreModal = ({ note, onDuplicate, onRestore, onCancel }) => {
  const { store } = useApp();
  const direction = useField(note, 'direction');
  const detail = useField(note, 'hasSelection') ? 'In the selection' : 'In the whole note';
  const { value: hasPrevious } = useLoaded(
    useCallback(() => store.hasPrevious(note.id), [note, store]),
  );

  const send = (type) => () => note.send({ type });

  return (
    <MenuModal
      title="More"
      entries={[
        { label: 'Remove trop', detail, icon: 'musical-notes', onPress: send('removeTrop') },
        { label: 'Letters only', detail, icon: 'text', onPress: send('lettersOnly') },
        { label: 'Duplicate note', icon: 'copy', onPress: onDuplicate },
        {
          label: 'Restore previous version',
          icon: 'time',
          disabled: !hasPrevious,
          onPress: onRestore,
        },
      ]}
      onCancel={onCancel}
    >
      <UiText variant="tag">Paragraph direction</UiText>
      <DirectionBar label="Paragraph direction" value={direction} onChange={note.setDirection} />
    </MenuModal>
  );
};

export default MoreModal;
