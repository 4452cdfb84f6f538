import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useColors} from '../../shared/theme';

const WIDTH = 390;
const HEIGHT = 170;

function House({at}: {at: string}): ReactElement {
  const colors = useColors();
  return (
    <G
      transform={at}
      stroke={colors.accent}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M-19 6v-32L0-42l19 16V6z" fill={colors.card} />
      <Path d="M-25-22L0-43l25 21" fill="none" strokeWidth={5} />
      <Rect x={-6} y={-23} width={12} height={12} rx={3} fill={colors.lamp} />
    </G>
  );
}

/** Three homes, far apart and joined by a line. */
export function Hills(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id="slope" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.hill} />
            <Stop offset="1" stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Circle cx={268} cy={84} r={27} fill={colors.lamp} />
        <Path
          d="M78 42Q140 2 184 52M208 52Q254 4 316 46"
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <House at="translate(66 88) scale(0.82)" />
        <House at="translate(328 90) scale(0.76)" />
        <Path
          d="M0 102Q62 68 132 100T262 102Q330 72 390 100V170H0z"
          fill="url(#slope)"
        />
        <House at="translate(196 120) scale(1.25)" />
        <Path
          d="M0 156Q70 160 124 134Q196 102 268 134Q322 160 390 152V170H0z"
          fill="url(#slope)"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {width: '100%', aspectRatio: WIDTH / HEIGHT},
});
