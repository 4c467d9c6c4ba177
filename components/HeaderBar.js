import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadow, sizes, space } from '../theme';
import BackButton from './BackButton';
import UiText from './UiText';

/** Back, then the `title` or a `status`, and at the far end the page's own buttons. */
const HeaderBar = ({ title, status, hasBack = true, children }) => (
  <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
    <View style={styles.row}>
      {hasBack && <BackButton />}
      <View style={styles.middle}>
        {title && (
          <View style={styles.title}>
            <UiText
              inBar
              role="heading"
              aria-level={1}
              variant="label"
              numberOfLines={1}
              style={styles.titleText}
            >
              {title}
            </UiText>
          </View>
        )}
        {status}
      </View>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  header: { zIndex: 1, backgroundColor: colors.header, ...shadow },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    height: sizes.header,
    paddingHorizontal: space.s,
  },
  middle: { flex: 1, flexDirection: 'row' },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    height: sizes.target,
    paddingHorizontal: space.m,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  titleText: { fontSize: 18, color: colors.white },
});

export default HeaderBar;
