import BannerMessage from '../components/BannerMessage';
import MenuButton from '../components/MenuButton';
import useApp from '../hooks/useApp';
import useAttempt from '../hooks/useAttempt';
import { shareAsFile, shareAsText } from '../notes/sharing';
import MenuModal from './MenuModal';

const ShareModal = ({ id, onClose }) => {
  const { store, sharing } = useApp();
  const { run, isBusy, failure } = useAttempt(onClose);

  const share = (how) => () => run(() => how(store, sharing, id));

  return (
    <MenuModal title="Share this note" onCancel={onClose}>
      <MenuButton
        label="Share as text"
        detail="For a message or an e-mail"
        icon="chatbox"
        disabled={isBusy}
        onPress={share(shareAsText)}
      />
      <MenuButton
        label="Share as file"
        detail="A UTF-8 .txt file"
        icon="document-text"
        disabled={isBusy}
        onPress={share(shareAsFile)}
      />
      {failure && <BannerMessage text={`Not shared – ${failure}`} />}
    </MenuModal>
  );
};

export default ShareModal;
