import MenuButton from '../components/MenuButton';
import FrameModal from './FrameModal';

/** `entries` are props for `MenuButton`, or false to leave one out. Choosing one closes the menu. */
const MenuModal = ({ title, entries = [], onCancel, children }) => (
  <FrameModal title={title} actions={[{ label: 'Close', onPress: onCancel }]} onCancel={onCancel}>
    {children}
    {entries.filter(Boolean).map(({ onPress, ...entry }) => (
      <MenuButton
        key={entry.label}
        onPress={() => {
          onCancel();
          onPress();
        }}
        {...entry}
      />
    ))}
  </FrameModal>
);

export default MenuModal;
