import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, typography, useTextScale, type Palette} from '../theme';
import type {IconName} from './glyphs';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  icon: IconName;
  color?: keyof Palette;
  variant?: 'body' | 'caption';
  children: string;
}

/** One sentence of a list, with an icon for its bullet. */
export function Point({
  icon,
  color = 'secondary',
  variant = 'body',
  children,
}: Props): ReactElement {
  const lineHeight = typography[variant].lineHeight * useTextScale();
  return (
    <View style={styles.point}>
      <View style={[styles.bullet, {minHeight: lineHeight}]}>
        <Icon name={icon} color={color} size={variant === 'body' ? 20 : 16} />
      </View>
      <Text variant={variant}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  point: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  bullet: {justifyContent: 'center'},
});
