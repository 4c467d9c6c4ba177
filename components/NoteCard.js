import { memo, useCallback } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import useApp from '../hooks/useApp';
import useLoaded from '../hooks/useLoaded';
import { formatEditTime } from '../notes/editTime';
import { readSummary } from '../notes/summaries';
import { colors, radii, shadow, space } from '../theme';
import BaseButton from './BaseButton';
import NoteText from './NoteText';
import UiText from './UiText';

const ACTIONS = [{ name: 'longpress', label: 'Rename or delete' }];

const Preview = ({ direction, children }) => (
  <NoteText direction={direction} size={18} numberOfLines={3} style={styles.preview}>
    {children}
  </NoteText>
);

const Detail = ({ summary: { failure, preview }, passage }) => {
  if (failure) return <UiText style={styles.failure}>{"Can't read this note"}</UiText>;
  if (!passage) return preview.text ? <Preview {...preview}>{preview.text}</Preview> : null;
  return (
    <Preview direction={passage.direction}>
      {passage.before}
      <Text style={styles.match}>{passage.match}</Text>
      {passage.after}
    </Preview>
  );
};

/** A row of the list. It reads the start of its own file, so rows out of sight cost nothing. */
const NoteCard = ({ record, passage, found, onOpen, onActions }) => {
  const { store } = useApp();
  const { value: summary } = useLoaded(
    useCallback(() => readSummary(store, record), [store, record]),
  );
  if (!summary) return <View style={[styles.card, styles.loading]} />;

  const { heading } = summary;
  const handleActions = () => onActions({ record, ...summary });

  return (
    <BaseButton
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleActions}
      onLongPress={handleActions}
      onPress={() => onOpen({ id: record.id, found })}
      style={styles.card}
    >
      <View style={[styles.top, heading.direction === 'rtl' && styles.mirrored]}>
        <NoteText direction={heading.direction} size={22} numberOfLines={1} style={styles.heading}>
          {heading.text}
        </NoteText>
        <UiText variant="tag" style={styles.time}>
          {formatEditTime(record.updatedAt)}
        </UiText>
      </View>
      <Detail summary={summary} passage={passage} />
    </BaseButton>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'stretch',
    marginBottom: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
    ...shadow,
  },
  loading: { height: 120 },
  top: { flexDirection: 'row', alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  heading: { flex: 1 },
  time: {
    marginHorizontal: space.s,
    paddingHorizontal: 8,
    paddingVertical: space.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.tile,
  },
  preview: { color: colors.primary },
  match: { backgroundColor: colors.success },
  failure: { paddingHorizontal: space.s, color: colors.danger },
});

export default memo(NoteCard);
