import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../components/ActionButton';
import BannerMessage from '../components/BannerMessage';
import ChoiceBar from '../components/ChoiceBar';
import PreviewCard from '../components/PreviewCard';
import SizeBar from '../components/SizeBar';
import UiText from '../components/UiText';
import useApp from '../hooks/useApp';
import useAttempt from '../hooks/useAttempt';
import useBottomInset from '../hooks/useBottomInset';
import ShareModal from '../modals/ShareModal';
import { MARGINS, NO_PRINT_SERVICE, PAPERS, printNote } from '../notes/printDocument';
import { colors, radii, space } from '../theme';

const choicesOf = (table) => Object.fromEntries(Object.keys(table).map((name) => [name, name]));

const PrintPage = ({ route }) => {
  const { id } = route.params;
  const { store, settings, printing } = useApp();
  const [size, setSize] = useState(settings.get().defaultPrintSize);
  const [paper, setPaper] = useState('A4');
  const [margins, setMargins] = useState('Normal');
  const [isSharing, setIsSharing] = useState(false);
  const { run, isBusy, failure } = useAttempt();
  const layout = { size, paper: PAPERS[paper], margin: MARGINS[margins] };

  const readNote = useCallback(
    async () => ({ ...(await store.read(id)), direction: store.record(id).direction }),
    [id, store],
  );
  const handlePrint = () => run(async () => printNote(printing, await readNote(), layout));

  return (
    <>
      <PreviewCard readNote={readNote} layout={layout} />
      <View style={[styles.controls, { paddingBottom: useBottomInset() + space.s }]}>
        <SizeBar label="Print size" value={size} onChange={setSize} />
        <View style={styles.choices}>
          <View style={styles.paper}>
            <UiText inBar variant="tag">
              Paper
            </UiText>
            <ChoiceBar
              inBar
              label="Paper"
              choices={choicesOf(PAPERS)}
              value={paper}
              onChange={setPaper}
            />
          </View>
          <View style={styles.margins}>
            <UiText inBar variant="tag">
              Margins
            </UiText>
            <ChoiceBar
              inBar
              label="Margins"
              choices={choicesOf(MARGINS)}
              value={margins}
              onChange={setMargins}
            />
          </View>
        </View>
        {failure ? (
          <BannerMessage
            text={failure === NO_PRINT_SERVICE ? failure : `Not printed – ${failure}`}
          />
        ) : (
          <UiText inBar variant="small">
            The print dialog has the last word on paper.
          </UiText>
        )}
        <View style={styles.choices}>
          {failure && (
            <ActionButton
              label="Share"
              icon="share-social"
              tone="quiet"
              onPress={() => setIsSharing(true)}
              style={styles.action}
            />
          )}
          <ActionButton
            label="Print"
            icon="print"
            disabled={isBusy}
            onPress={handlePrint}
            style={styles.action}
          />
        </View>
      </View>
      {isSharing && <ShareModal id={id} onClose={() => setIsSharing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: space.s,
    padding: space.s,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.paper,
  },
  choices: { flexDirection: 'row', gap: space.s },
  paper: { flex: 5, gap: space.xs },
  margins: { flex: 9, gap: space.xs },
  action: { flex: 1 },
});

export default PrintPage;
