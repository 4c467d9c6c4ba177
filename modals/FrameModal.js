import { useIsFocused } from '@react-navigation/native';
import { Animated, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../components/ActionButton';
import IconBadge from '../components/IconBadge';
import UiText from '../components/UiText';
import useBottomInset from '../hooks/useBottomInset';
import useEntrance from '../hooks/useEntrance';
import { colors, radii, space } from '../theme';

/**
 * The frame of every dialog, shown while it is mounted and its page is in front. `actions` are
 * props for its buttons. A tap outside it and the system's Back both call `onCancel`.
 */
const FrameModal = ({ title, icon, tone, actions = [], onCancel, children }) => {
  const insets = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  const entrance = useEntrance();

  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={[styles.screen, insets]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onCancel}
        />
        <Animated.View style={[styles.dialog, entrance]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {icon && <IconBadge icon={icon} tone={tone} />}
            <UiText role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </UiText>
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <ActionButton key={action.label} style={styles.action} {...action} />
              ))}
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.l },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    marginVertical: space.s,
    borderRadius: radii.dialog,
    backgroundColor: colors.paper,
  },
  content: { gap: space.s, padding: space.l },
  title: { textAlign: 'center' },
  actions: { flexDirection: 'row', gap: space.s, marginTop: space.xs },
  action: { flex: 1 },
});

export default FrameModal;
