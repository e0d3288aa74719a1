import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const PRESS_DURATION_MS = 90;
const PressableWithAnimation = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it dims and shrinks while pressed. */
export function Touchable({ style, ...pressableProps }: Props): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  const pressedScale = useReducedMotion() ? 1 : 0.97;
  const pressStyle = {
    opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.75] }),
    transform: [
      { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedScale] }) },
    ],
  };

  function animateProgress(toValue: number): void {
    Animated.timing(progress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  return (
    <PressableWithAnimation
      role="button"
      {...pressableProps}
      onPressIn={() => animateProgress(1)}
      onPressOut={() => animateProgress(0)}
      style={[style, pressStyle, pressableProps.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });
