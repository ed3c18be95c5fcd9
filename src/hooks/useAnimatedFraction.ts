import { MOTION_DURATION_MS } from '@core/tokens';
import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a value that moves from 0 to fraction. Under reduced motion, Reanimated sets it at once. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: MOTION_DURATION_MS }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
