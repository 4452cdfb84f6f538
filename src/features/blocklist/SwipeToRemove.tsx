import {
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {PanResponder, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from '../../shared/components';
import {makeStyles, radius, space} from '../../shared/theme';

const START_AFTER = 12;
const REMOVE_AFTER = 110;

interface Props {
  onRemove: () => void;
  children: ReactNode;
}

export function SwipeToRemove({onRemove, children}: Props): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  // A new responder in mid-swipe would forget how far the finger has gone.
  const remove = useRef(onRemove);
  useEffect(() => {
    remove.current = onRemove;
  });
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, {dx, dy}) =>
          dx < -START_AFTER && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, {dx}) => offset.set(Math.min(dx, 0)),
        onPanResponderTerminate: () => offset.set(withTiming(0)),
        onPanResponderRelease: (_, {dx}) => {
          if (dx > -REMOVE_AFTER) {
            offset.set(withTiming(0));
            return;
          }
          // The list hands this view to another entry, so it goes back at once.
          offset.set(0);
          remove.current();
        },
      }),
    [offset],
  );
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: offset.value}],
  }));
  const reveal = useAnimatedStyle(() => ({
    opacity: Math.min(-offset.value / REMOVE_AFTER, 1),
  }));
  return (
    <View {...swipe.panHandlers} style={styles.track}>
      <Animated.View style={[styles.behind, reveal]}>
        <Icon name="trash" color="onAccent" />
      </Animated.View>
      <Animated.View style={slide}>{children}</Animated.View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {position: 'relative', userSelect: 'none'},
  behind: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: space.xxl,
    borderRadius: radius.lg,
    backgroundColor: colors.danger,
  },
}));
