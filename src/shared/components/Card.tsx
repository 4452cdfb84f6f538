import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles, radius, space, useColors, type Tone} from '../theme';
import {Touchable} from './Touchable';

interface Props extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'testID'
> {
  /** Tints the whole card. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({
  tone,
  onPress,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tint = tone && colors[`${tone}Tint`];
  const look = [
    styles.card,
    tone && {backgroundColor: tint, borderColor: tint},
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View {...rest} style={look}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
