import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors, type Palette} from '../theme';
import {glyphs, type IconName} from './glyphs';

interface Props {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/** Always decorative: the words or the control beside it carry the meaning. */
export function Icon({name, color = 'body', size = 24}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={glyphs[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
