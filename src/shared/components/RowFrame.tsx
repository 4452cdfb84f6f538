import {useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {space, useLargeText, type Tone} from '../theme';
import {Badge, type BadgeProps} from './Badge';
import type {IconName} from './glyphs';
import {IconTile} from './IconTile';
import {InRowGroup, RowGroup} from './RowGroup';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in the icon's place, such as an avatar. */
  leading?: ReactNode;
  badge?: BadgeProps;
  /** More lines under the subtitle. Not controls: the whole row is one. */
  children?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

interface Props
  extends RowContent, Pick<PressableProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
  /** Drawn at the end of the pressable part. */
  mark?: ReactNode;
  /** A control of its own, after the pressable part. */
  trailing?: ReactNode;
}

/** The layout that plain, choice and switch rows share. */
export function RowFrame({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  children,
  onPress,
  mark,
  trailing,
  testID,
  ...control
}: Props): ReactElement {
  const grouped = useContext(InRowGroup);
  const largeText = useLargeText();
  const content = (
    <>
      {!largeText && (icon ? <IconTile name={icon} tone={tone} /> : leading)}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text variant="strong">{title}</Text>
          {badge && <Badge {...badge} />}
        </View>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {mark}
    </>
  );
  const row = (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable
          {...control}
          onPress={onPress}
          style={[styles.main, control.disabled && styles.disabled]}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
  return grouped ? row : <RowGroup>{row}</RowGroup>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    padding: space.md,
  },
  words: {flex: 1, gap: 2},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: 2,
  },
  trailing: {maxWidth: '50%', marginStart: -space.sm, paddingEnd: space.sm},
  disabled: {opacity: 0.6},
});
