import type {ReactElement} from 'react';
import {makeStyles, radius, space} from '../theme';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Pills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}>
            <Text variant="tag" color={chosen ? 'accent' : 'body'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  pill: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));
