import type {ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {
  maxTextScale,
  typography,
  useColors,
  useFontSize,
  type Palette,
  type TextVariant,
} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  center?: boolean;
  /** How far it follows the system's text size. */
  maxScale?: number;
}

const DEFAULT_COLOR: Record<TextVariant, keyof Palette> = {
  display: 'heading',
  title: 'heading',
  figure: 'heading',
  heading: 'heading',
  strong: 'heading',
  body: 'body',
  caption: 'secondary',
  tag: 'body',
  label: 'secondary',
  tab: 'secondary',
};

export function Text({
  variant = 'body',
  color = DEFAULT_COLOR[variant],
  center = false,
  maxScale = maxTextScale(variant),
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const size = useFontSize(variant, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...rest}
      style={[
        styles.text,
        typography[variant],
        size,
        {color: colors[color]},
        variant === 'label' && styles.label,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%', minWidth: 0},
  label: {letterSpacing: 0.8, textTransform: 'uppercase'},
  center: {textAlign: 'center'},
});
