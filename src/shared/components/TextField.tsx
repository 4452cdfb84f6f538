import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {
  makeStyles,
  MAX_TEXT_SCALE,
  radius,
  space,
  TOUCH_TARGET,
  useColors,
  useFontSize,
  useLargeText,
} from '../theme';
import type {IconName} from './glyphs';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where an icon or a title already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {fontSize} = useFontSize('body');
  const largeText = useLargeText();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="secondary" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {fontSize},
            input.multiline && [styles.multiline, largeText && styles.tall],
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <Stack row gap="xs" role="alert">
          <Icon name="warning" color="danger" size={18} />
          <Text variant="tag" color="danger">
            {error}
          </Text>
        </Stack>
      ) : null}
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 3px ${colors.accentTint}`,
  },
  invalid: {borderColor: colors.danger},
  icon: {paddingStart: space.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    padding: space.md,
    color: colors.heading,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 120, maxHeight: 260, textAlignVertical: 'top'},
  tall: {minHeight: 190},
}));
