import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { getSpaceKeyProps } from './keyboard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: it dims and, unless motion is reduced, springs. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const pressedScale = useReducedMotion() ? 1 : 0.97;

  function animateTo(toValue: number): void {
    Animated.spring(pressProgress, {
      toValue,
      speed: 40,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  // Opacity stays an animated node while disabled: iOS ignores a plain value once it has animated one.
  const pressStyle = useMemo(() => {
    const interpolate = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
      pressProgress.interpolate({ inputRange: [0, 1], outputRange });
    return {
      opacity: interpolate(disabled ? [0.5, 0.5] : [1, 0.75]),
      transform: [{ scale: interpolate([1, disabled ? 1 : pressedScale]) }],
    };
  }, [pressProgress, pressedScale, disabled]);

  return (
    <AnimatedPressable
      {...props}
      {...(role !== 'button' && !disabled && getSpaceKeyProps(onPress))}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, pressStyle]}
    />
  );
}
