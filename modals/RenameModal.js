import { useState } from 'react';
import TitleField from '../components/TitleField';
import useApp from '../hooks/useApp';
import useAttempt from '../hooks/useAttempt';
import ConfirmModal from './ConfirmModal';

const RenameModal = ({ row, onClose }) => {
  const { store } = useApp();
  const [title, setTitle] = useState(row.title);
  const attempt = useAttempt(onClose);

  const handleConfirm = () => attempt.run(() => store.rename(row.record.id, title));

  return (
    <ConfirmModal
      title="Rename this note"
      action="Rename"
      attempt={attempt}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <TitleField
        autoFocus
        selectTextOnFocus
        size={22}
        value={title}
        direction={row.record.direction}
        onChangeText={setTitle}
        onSubmitEditing={handleConfirm}
        isBoxed
      />
    </ConfirmModal>
  );
};

export default RenameModal;
