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

  function fadeTo(toValue: number) {
    Animated.timing(opacity, {
      toValue,
      duration: DURATION_MS.press,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => fadeTo(PRESSED_OPACITY)}
      onPressOut={() => fadeTo(1)}
      style={[{ opacity }, style]}
      {...props}
    />
  );
}
