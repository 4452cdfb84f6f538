import type {ReactElement} from 'react';
import {Stack, Text} from '../components';
import {makeStyles, radius, space} from '../theme';

interface Props {
  code: string;
  testID: string;
}

/** A code to be read aloud. Screen readers spell it out. */
export function BigCode({code, testID}: Props): ReactElement {
  const styles = useStyles();
  const half = code.length / 2;
  return (
    <Stack
      row
      wrap
      center
      gap="lg"
      accessible
      role="img"
      aria-label={[...code].join(' ')}
      testID={testID}
      style={styles.plate}>
      <Text variant="display" style={styles.group}>
        {code.slice(0, half)}
      </Text>
      <Text variant="display" style={styles.group}>
        {code.slice(half)}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  plate: {
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    rowGap: 0,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  group: {letterSpacing: 3, fontVariant: ['tabular-nums']},
}));
