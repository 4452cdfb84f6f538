import {createContext, useContext} from 'react';
import {dark, light, type Palette} from './palettes';

/** One listener at the root, so that every part changes at the same moment. */
export const DarkModeContext = createContext(false);

export function useColors(): Palette {
  return useContext(DarkModeContext) ? dark : light;
}
