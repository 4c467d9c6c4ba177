import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { SIZE, snapSize } from '../notes/limits';
import { colors, radii, shadow, sizes, space } from '../theme';
import UiText from './UiText';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** The size slider. The native one would speak a percentage, so the bar speaks for it, in points. */
const SizeBar = ({ label, value: size, onChange, style }) => {
  const step = (name) => STEPS[name] && onChange(snapSize(size + STEPS[name] * SIZE.step));

  return (
    <View
      accessible
      focusable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={SIZE.min}
      aria-valuemax={SIZE.max}
      aria-valuenow={Math.round(size)}
      aria-valuetext={`${size} pt`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
      style={[styles.bar, style]}
    >
      <UiText inBar variant="tag" style={styles.size}>
        {size} pt
      </UiText>
      <View aria-hidden>
        <Slider
          minimumValue={SIZE.min}
          maximumValue={SIZE.max}
          step={SIZE.step}
          value={size}
          onValueChange={(value) => onChange(snapSize(value))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.muted}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: sizes.target,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
    ...shadow,
  },
  size: { position: 'absolute', top: 3, left: 0, right: 0, textAlign: 'center' },
  slider: { height: 30, marginTop: 14 },
});

export default SizeBar;
