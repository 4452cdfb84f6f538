import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {radius, TOUCH_TARGET, useColors, type Tone} from '../theme';

interface Props {
  name: string;
  tone?: Tone;
  size?: number;
}

function initials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  tone = 'accent',
  size = TOUCH_TARGET,
}: Props): ReactElement {
  const colors = useColors();
  const disc = {
    width: size,
    height: size,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, {color: colors[tone], fontSize: size * 0.4}]}>
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  initials: {fontWeight: '800'},
});
