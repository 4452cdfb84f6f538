import {useEffect, type ReactElement, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING = {damping: 14, stiffness: 180, mass: 0.6};
const STAGGER_MS = 40;
const RISE = 14;

interface Props {
  /** Place among siblings; later ones enter later. */
  order?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Appear({order = 0, style, children}: Props): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.value = withDelay(order * STAGGER_MS, withSpring(1, SPRING));
  }, [order, progress]);
  const entrance = useAnimatedStyle(() => ({
    opacity: Math.min(progress.value, 1),
    transform: [{translateY: (1 - progress.value) * RISE}],
  }));
  return <Animated.View style={[style, entrance]}>{children}</Animated.View>;
}
