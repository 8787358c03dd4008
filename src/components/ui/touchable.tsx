import { useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DURATION_MS } from '@/theme/metrics';

const PRESSED_OPACITY = 0.6;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type TouchableProps = Omit<PressableProps, 'style'> & Readonly<{ style?: StyleProp<ViewStyle> }>;

/** The base of every control: a button role by default, and a fade while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const [opacity] = useState(() => new Animated.Value(1));

  function animateOpacity(toValue: number) {
    Animated.timing(opacity, {
      toValue,
      duration: DURATION_MS.press,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateOpacity(PRESSED_OPACITY)}
      onPressOut={() => animateOpacity(1)}
      style={[{ opacity }, style]}
      {...props}
    />
  );
}
