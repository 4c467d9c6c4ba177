import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

const DURATION_MS = 180;

/** A style that fades and slides in, unless the user has asked for less motion. */
const useEntrance = () => {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : DURATION_MS;
      Animated.timing(progress, { toValue: 1, duration, useNativeDriver: false }).start();
    });
    return () => progress.stopAnimation();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [20, 0] });
  return { opacity: progress, transform: [{ translateY }] };
};

export default useEntrance;
