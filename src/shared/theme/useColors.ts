import {useColorScheme} from 'react-native';
import {dark, light, type Palette} from './palettes';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? dark : light;
}
