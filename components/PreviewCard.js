import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLoaded from '../hooks/useLoaded';
import useWebView from '../hooks/useWebView';
import { PREVIEW_PAGES, previewPart } from '../notes/printDocument';
import { counted } from '../notes/wording';
import PreviewSurface from '../surface/PreviewSurface';
import { space } from '../theme';
import LoadingMessage from './LoadingMessage';
import StateMessage from './StateMessage';
import UiText from './UiText';

const captionFor = (pages) =>
  pages > PREVIEW_PAGES
    ? `The first ${PREVIEW_PAGES} pages. The whole note will print.`
    : counted(pages, 'page');

/** The note's first pages as they will print, side by side. */
const PreviewCard = ({ readNote, layout }) => {
  const { value: note, failure } = useLoaded(readNote);
  const { key, dom } = useWebView();
  const [pages, setPages] = useState(null);

  if (failure) return <StateMessage title="Can't read this note" text={failure} />;
  if (!note) return <LoadingMessage label="Laying out the pages" />;

  return (
    <>
      <View style={styles.pages}>
        <PreviewSurface
          key={key}
          dom={dom}
          layout={layout}
          onStart={() => previewPart(note)}
          onPages={setPages}
        />
      </View>
      <UiText inBar variant="tag" aria-live="polite" style={styles.caption}>
        {pages ? captionFor(pages) : 'Laying out…'}
      </UiText>
    </>
  );
};

const styles = StyleSheet.create({
  pages: { flex: 1 },
  caption: { marginBottom: space.s, textAlign: 'center' },
});

export default PreviewCard;
