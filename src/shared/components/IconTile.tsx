import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, TOUCH_TARGET, useColors, type Tone} from '../theme';
import type {IconName} from './glyphs';
import {Icon} from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** Filled with the tone itself, for use on a ground that is already tinted. */
  solid?: boolean;
}

export function IconTile({
  name,
  tone = 'accent',
  size = TOUCH_TARGET,
  solid = false,
}: Props): ReactElement {
  const colors = useColors();
  const shape = {
    width: size,
    height: size,
    borderRadius: (radius.tile * size) / TOUCH_TARGET,
    backgroundColor: solid ? colors[tone] : colors[`${tone}Tint`],
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon
        name={name}
        color={solid ? 'onAccent' : tone}
        size={Math.round(size * 0.54)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
