import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '../theme';

const BELL =
  'M45.2 18.2a4.2 4.2 0 0 1 5.6 0l18.6 16.6a5 5 0 0 1 1.6 3.7V52c0 4.6 1.6 7.8 4.8 11 1.9 1.9.6 5-2.1 5H22.3c-2.7 0-4-3.1-2.1-5 3.2-3.2 4.8-6.4 4.8-11V38.5a5 5 0 0 1 1.6-3.7z';
const CLAPPER = 'M39.5 72.5h17a8.5 8.5 0 0 1-17 0z';
const HEART =
  'M48 58.5c-6.5-4.2-10.3-8-10.3-12.4a5.5 5.5 0 0 1 10.3-2.7 5.5 5.5 0 0 1 10.3 2.7c0 4.4-3.8 8.2-10.3 12.4z';

/** The mark: a bell whose shoulders are a house's roof. */
export function Logo({size = 48}: {size?: number}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={colors.accent} />
        <Path d={BELL + CLAPPER} fill={colors.onAccent} />
        <Path d={HEART} fill={colors.accent} />
      </Svg>
    </View>
  );
}
