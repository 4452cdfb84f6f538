import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {TOUCH_TARGET} from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a thumb-sized target that shows its press. */
export function Touchable({onPress, style, ...rest}: Props): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !still && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  dimmed: {opacity: 0.8},
  shrunk: {transform: [{scale: 0.97}]},
});
