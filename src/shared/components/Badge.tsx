import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useColors, useTextScale, type Tone} from '../theme';
import type {IconName} from './glyphs';
import {Icon} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const iconSize = 15 * useTextScale();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} color={tone} size={iconSize} />}
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
