import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {MAX_TEXT_SCALE, typography, type TextVariant} from './scales';

const LARGE_TEXT_FROM = 1.4;
/** Past a screen title's largest size, a word no longer fits a small phone. */
const MAX_FONT_SIZE = typography.title.fontSize * MAX_TEXT_SCALE;

/** Text size asked for by the host, on top of the one the system applies. */
export const TextScaleContext = createContext(1);

export function maxTextScale(variant: TextVariant): number {
  return Math.min(MAX_TEXT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize);
}

/** The size to ask for. The system then applies its own setting. */
export function useFontSize(
  variant: TextVariant,
  maxScale: number = MAX_TEXT_SCALE,
): {fontSize: number; lineHeight: number} {
  const scale = Math.min(useContext(TextScaleContext), maxScale);
  const {fontSize, lineHeight} = typography[variant];
  return {fontSize: fontSize * scale, lineHeight: lineHeight * scale};
}

/** How much larger than usual text is drawn. */
export function useTextScale(): number {
  const {fontScale} = useWindowDimensions();
  return Math.min(useContext(TextScaleContext) * fontScale, MAX_TEXT_SCALE);
}

/** True when text is so large that side-by-side layouts should stack. */
export function useLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_FROM;
}
