import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side and centred on each other, instead of one above another. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the rest of the row that it is in. */
  grow?: boolean;
  center?: boolean;
}

export function Stack({
  gap = 'md',
  row,
  wrap,
  grow,
  center,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        {gap: space[gap]},
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  grow: {flex: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
});
