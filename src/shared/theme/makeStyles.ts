import {StyleSheet} from 'react-native';
import {dark, light, type Palette} from './palettes';
import {useColors} from './useColors';

/** Builds a style sheet for each palette, and a hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles(): Styles {
    return useColors() === dark ? darkStyles : lightStyles;
  };
}
