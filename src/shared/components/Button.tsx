import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  radius,
  space,
  useColors,
  useLargeText,
  type Palette,
  type Tone,
} from '../theme';
import type {IconName} from './glyphs';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useActionRowItem} from './ActionRow';

type Variant = 'filled' | 'tinted' | 'outlined' | 'quiet';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  'aria-label'?: string;
}

function surface(
  variant: Variant,
  tone: Tone,
  colors: Palette,
): {backgroundColor?: string; borderColor?: string} {
  switch (variant) {
    case 'filled':
      return {backgroundColor: colors[tone]};
    case 'tinted':
      return {backgroundColor: colors[`${tone}Tint`]};
    case 'outlined':
      return {backgroundColor: colors.card, borderColor: colors.border};
    case 'quiet':
      return {};
  }
}

export function Button({
  label,
  variant = 'filled',
  tone = 'accent',
  icon,
  busy = false,
  disabled = false,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const largeText = useLargeText();
  const inRow = useActionRowItem();
  const ink = variant === 'filled' ? 'onAccent' : tone;
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        surface(variant, tone, colors),
        inRow,
        disabled && styles.disabled,
      ]}>
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && !largeText && (
        <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant="strong" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  disabled: {opacity: 0.45},
});
