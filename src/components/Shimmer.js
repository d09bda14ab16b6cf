import {useEffect} from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../styles';

const PULSE_DURATION_MS = 800;

export default function Shimmer({
  width = '100%',
  height = 14,
  borderRadius = 6,
  style,
}) {
  const backgroundColor = useTheme().colors.skeleton;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    const fadeAnimation = withTiming(0.55, {duration: PULSE_DURATION_MS});
    opacity.value = withRepeat(fadeAnimation, -1, true);
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {width, height, borderRadius, backgroundColor},
        pulseStyle,
        style,
      ]}
    />
  );
}
