import { StyleSheet, View } from 'react-native';
import BannerMessage from '../components/BannerMessage';
import NoteText from '../components/NoteText';
import UiText from '../components/UiText';
import { ignore } from '../notes/failures';
import { counted } from '../notes/wording';
import { colors, radii, space } from '../theme';
import FrameModal from './FrameModal';

const WORDS = {
  import: { icon: 'download', busy: 'Importing', done: 'imported' },
  export: { icon: 'folder-open', busy: 'Exporting', done: 'exported' },
};

/** An import's or export's progress, and then how it went. */
const TransferModal = ({ transfer: { job, progress, result, failure }, onClose }) => {
  const { icon, busy, done } = WORDS[job];

  if (progress) {
    const { finished, total } = progress;
    return (
      <FrameModal icon={icon} title={`${busy}…`} onCancel={ignore}>
        <View
          role="progressbar"
          aria-label={busy}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={finished}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${(100 * finished) / total}%` }]} />
        </View>
        <UiText style={styles.centred}>
          {finished} of {total}
        </UiText>
      </FrameModal>
    );
  }

  const failed = result?.failed ?? [];
  return (
    <FrameModal
      icon={failure || failed.length > 0 ? 'warning' : 'checkmark'}
      tone={failure || failed.length > 0 ? 'danger' : 'accent'}
      title={`${counted(result?.done ?? 0, 'note')} ${done}`}
      actions={[{ label: 'OK', onPress: onClose }]}
      onCancel={onClose}
    >
      {failure && <BannerMessage text={failure} />}
      {failed.length > 0 && <UiText style={styles.centred}>Not {done}:</UiText>}
      {failed.map(({ name, cause }, index) => (
        <View accessible key={index} style={styles.failed}>
          <NoteText direction="ltr" size={18} style={styles.centred}>
            {name}
          </NoteText>
          <UiText variant="small" style={styles.centred}>
            {cause}
          </UiText>
        </View>
      ))}
    </FrameModal>
  );
};

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  track: { borderRadius: radii.chip, backgroundColor: colors.tile },
  fill: { height: space.s, borderRadius: radii.chip, backgroundColor: colors.accent },
  failed: { padding: space.s, borderRadius: radii.card, backgroundColor: colors.tile },
});

export default TransferModal;
