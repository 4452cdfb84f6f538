import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../theme';
import {Stack} from './Stack';

/** A bar of a few steps or slots. The words beside it give the figures. */
export function Segments({
  filled,
  total,
}: {
  filled: number;
  total: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Stack row gap="xs" aria-hidden>
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filled && styles.filled]}
        />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  filled: {backgroundColor: colors.accent},
}));
