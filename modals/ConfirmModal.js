import { StyleSheet } from 'react-native';
import BannerMessage from '../components/BannerMessage';
import UiText from '../components/UiText';
import FrameModal from './FrameModal';

/** A question with Cancel and one `action`. `attempt` comes from `useAttempt`. */
const ConfirmModal = ({ text, action, tone, attempt, onConfirm, onCancel, children, ...frame }) => (
  <FrameModal
    tone={tone}
    actions={[
      { label: 'Cancel', tone: tone === 'danger' ? 'primary' : 'quiet', onPress: onCancel },
      { label: action, tone, disabled: attempt.isBusy, onPress: onConfirm },
    ]}
    onCancel={onCancel}
    {...frame}
  >
    {children}
    {text && <UiText style={styles.text}>{text}</UiText>}
    {attempt.failure && <BannerMessage text={`${action} failed – ${attempt.failure}`} />}
  </FrameModal>
);

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});

export default ConfirmModal;
