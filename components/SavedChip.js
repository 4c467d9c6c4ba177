import { StyleSheet, View } from 'react-native';
import useApp from '../hooks/useApp';
import { useField, useWatch } from '../hooks/useWatch';
import { colors, radii, space } from '../theme';
import Icon from './Icon';
import UiText from './UiText';

const SAVED = {
  text: 'Saved',
  icon: 'checkmark-circle',
  ground: colors.success,
  ink: colors.primary,
};
const SAVING = { text: 'Saving', icon: 'time', ground: colors.tile, ink: colors.primary };
const FAILED = { text: 'Not saved', icon: 'warning', ground: colors.danger, ink: colors.white };

const SavedChip = ({ note }) => {
  const { store } = useApp();
  const isInStep = useField(note, 'isInStep');
  const { text, icon, ground, ink } = useWatch(store, () => {
    if (store.saveFailure(note.id)) return FAILED;
    return isInStep && store.isSaved(note.id) ? SAVED : SAVING;
  });

  return (
    <View style={[styles.chip, { backgroundColor: ground }]}>
      <Icon name={icon} size={15} color={ink} />
      <UiText inBar variant="tag" color={ink} numberOfLines={1} style={styles.text}>
        {text}
      </UiText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: space.xs,
    borderRadius: radii.chip,
  },
  text: { flexShrink: 1 },
});

export default SavedChip;
