import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, sizes, space } from '../theme';
import ActionButton from './ActionButton';
import CapText from './CapText';
import StateMessage from './StateMessage';

const Tile = ({ letter, size = 62, color = colors.paper, style }) => (
  <View style={[styles.tile, style]}>
    <CapText size={size} color={color}>
      {letter}
    </CapText>
  </View>
);

const EmptyListMessage = ({ onCreate, onSetUpKeyboard }) => (
  <StateMessage
    title="No notes yet"
    text="Write in pointed Hebrew, Yiddish or English. Notes save as you type."
    style={styles.clearOfNewButton}
    picture={
      <View style={styles.tiles}>
        <Tile letter={'\u05f2\u05b7'} style={styles.left} />
        <Tile
          letter={'\u05d1\u05bc\u05b0\u0591'}
          size={90}
          color={colors.primary}
          style={styles.middle}
        />
        <Tile letter={'\u05d0\u05b8\u0594'} style={styles.right} />
      </View>
    }
  >
    <ActionButton label="Create your first note" onPress={onCreate} />
    {onSetUpKeyboard && (
      <ActionButton label="Set up the keyboard" tone="quiet" onPress={onSetUpKeyboard} />
    )}
  </StateMessage>
);

const styles = StyleSheet.create({
  clearOfNewButton: { paddingBottom: sizes.button + 2 * space.l },
  tiles: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: space.l,
  },
  tile: { justifyContent: 'center', width: 96, height: 116, borderRadius: radii.dialog, ...shadow },
  left: { backgroundColor: colors.accent, transform: [{ rotate: '-9deg' }] },
  right: { backgroundColor: colors.danger, transform: [{ rotate: '9deg' }] },
  middle: {
    zIndex: 1,
    width: 132,
    height: 156,
    marginHorizontal: -space.m,
    backgroundColor: colors.paper,
  },
});

export default EmptyListMessage;
