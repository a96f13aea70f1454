import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/ui/theme/tokens';

/** Returns a fraction that rises from 0 to 1 after mounting, or 1 when there is no animation. */
export function useCountUp(isEnabled: boolean): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    const animatedValue = new Animated.Value(0);
    animatedValue.addListener(({ value }) => setFraction(value));
    const animation = Animated.timing(animatedValue, {
      toValue: 1,
      duration: motion.durationMs.countUp,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isAnimated]);
  return isAnimated ? fraction : 1;
}
