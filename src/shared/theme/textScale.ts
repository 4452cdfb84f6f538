import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {MAX_TEXT_SCALE, typography, type TextVariant} from './scales';

const LARGE_TEXT_FROM = 1.4;

/** Text size asked for by the host, on top of the one the system applies. */
export const TextScaleContext = createContext(1);

export function useFontSize(
  variant: TextVariant,
  maxScale: number = MAX_TEXT_SCALE,
): {fontSize: number; lineHeight: number} {
  const scale = Math.min(useContext(TextScaleContext), maxScale);
  const {fontSize, lineHeight} = typography[variant];
  return {fontSize: fontSize * scale, lineHeight: lineHeight * scale};
}

/** True when text is so large that side-by-side layouts should stack. */
export function useLargeText(): boolean {
  const {fontScale} = useWindowDimensions();
  return useContext(TextScaleContext) * fontScale >= LARGE_TEXT_FROM;
}
