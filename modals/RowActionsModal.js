import { useState } from 'react';
import HeadingCard from '../components/HeadingCard';
import MenuButton from '../components/MenuButton';
import DeleteModal from './DeleteModal';
import MenuModal from './MenuModal';
import RenameModal from './RenameModal';

/** What a long press on a row offers, and then the dialog for the choice. */
const RowActionsModal = ({ row, onClose }) => {
  const [choice, setChoice] = useState(null);

  if (choice === 'rename') return <RenameModal row={row} onClose={onClose} />;
  if (choice === 'delete') return <DeleteModal row={row} onClose={onClose} />;

  return (
    <MenuModal title="This note" onCancel={onClose}>
      <HeadingCard heading={row.heading} />
      {!row.failure && (
        <MenuButton label="Rename" icon="pencil" onPress={() => setChoice('rename')} />
      )}
      <MenuButton isDanger label="Delete" icon="trash" onPress={() => setChoice('delete')} />
    </MenuModal>
  );
};

export default RowActionsModal;
