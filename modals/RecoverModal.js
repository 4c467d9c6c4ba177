import useAttempt from '../hooks/useAttempt';
import ConfirmModal from './ConfirmModal';

const RecoverModal = ({ note, onClose }) => {
  const attempt = useAttempt(onClose);
  return (
    <ConfirmModal
      icon="time"
      title="Restore previous version?"
      text="This note's file is empty, which a power cut can cause. An earlier version was kept."
      action="Restore"
      attempt={attempt}
      onConfirm={() => attempt.run(note.restorePrevious)}
      onCancel={onClose}
    />
  );
};

export default RecoverModal;
