import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({title, hint, children}: Props): ReactElement {
  return (
    <Stack gap="sm" style={styles.section}>
      <Text variant="label" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" style={styles.words}>
          {hint}
        </Text>
      ) : null}
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: space.xs},
  words: {paddingHorizontal: space.xs},
});
