import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useApp from '../hooks/useApp';
import { useField } from '../hooks/useWatch';
import useWebView from '../hooks/useWebView';
import { colors, radii, shadow, space } from '../theme';
import BodySurface from './BodySurface';
import NoticeMessage from './NoticeMessage';
import TitleField from './TitleField';

const pinchToResize = (note) => {
  let startSize;
  return Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      startSize = note.get().size;
    })
    .onUpdate(({ scale }) => note.setSize(startSize * scale));
};

/** The page that the user writes on: the title, and the body under it. */
const PaperCard = ({ note }) => {
  const { store } = useApp();
  const { key, dom, restart } = useWebView();
  const noticeNumber = useField(note, 'noticeNumber');
  const noticeText = useField(note, 'noticeText');
  const pinch = useMemo(() => pinchToResize(note), [note]);

  const handleTitleFocus = () => {
    if (note.get().mode === 'point') note.closePanel();
  };

  return (
    <View style={styles.paper}>
      <View role="heading" aria-level={1}>
        <TitleField
          size={26}
          value={useField(note, 'title')}
          direction={useField(note, 'direction')}
          enterKeyHint="next"
          onChangeText={note.setTitle}
          onFocus={handleTitleFocus}
          onBlur={store.finishEdits}
          onSubmitEditing={() => note.send({ type: 'focus' })}
          style={styles.title}
        />
      </View>
      <View style={styles.rule} />
      <GestureDetector gesture={pinch} touchAction="pan-y" userSelect="auto" enableContextMenu>
        <View collapsable={false} style={styles.body}>
          <BodySurface key={key} note={note} dom={dom} onRestart={restart} />
        </View>
      </GestureDetector>
      {noticeNumber > 0 && <NoticeMessage key={noticeNumber} text={noticeText} />}
    </View>
  );
};

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    margin: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
    ...shadow,
  },
  title: { height: 52, paddingHorizontal: space.l, color: colors.primary },
  rule: { height: 1, marginHorizontal: space.l, backgroundColor: colors.header },
  body: { flex: 1 },
});

export default memo(PaperCard);
