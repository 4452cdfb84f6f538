import type {ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {
  MAX_TEXT_SCALE,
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

// As on both platforms, large styles grow less, so that a word still fits a line.
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  figure: 1.6,
  heading: 1.9,
  tab: 1.1,
};

export function Text({
  variant = 'body',
  color = DEFAULT_COLOR[variant],
  center = false,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const maxScale = MAX_SCALE[variant] ?? MAX_TEXT_SCALE;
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
