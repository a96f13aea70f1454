import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from './theme/tokens';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** `scale` suits compact controls, and `opacity` suits rows and cards. */
  feedback?: 'scale' | 'opacity';
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role and pressed feedback that respects reduced motion. */
export function Touchable({
  feedback = 'scale',
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = feedback === 'scale' && !isMotionReduced ? styles.scaled : styles.dimmed;
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: motion.pressedScale }] },
  dimmed: { opacity: motion.pressedOpacity },
});
