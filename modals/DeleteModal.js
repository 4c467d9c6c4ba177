import HeadingCard from '../components/HeadingCard';
import useApp from '../hooks/useApp';
import useAttempt from '../hooks/useAttempt';
import ConfirmModal from './ConfirmModal';

const DeleteModal = ({ row, onClose }) => {
  const { store } = useApp();
  const attempt = useAttempt(onClose);

  return (
    <ConfirmModal
      icon="trash"
      tone="danger"
      title="Delete this note?"
      text="The note and its file will be removed. This can't be undone."
      action="Delete"
      attempt={attempt}
      onConfirm={() => attempt.run(() => store.remove(row.record.id))}
      onCancel={onClose}
    >
      <HeadingCard heading={row.heading} />
    </ConfirmModal>
  );
};

export default DeleteModal;
