import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius, useColors, type Tone} from '../theme';
import type {IconName} from './glyphs';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws the button on this tone's tint. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({icon, label, tone, ...rest}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, tone && {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon} color={tone ?? 'body'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
