import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../theme';
import {Icon} from './Icon';
import {RowFrame, type RowContent} from './RowFrame';

interface Props extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the system's own is under 48 points high. */
export function SwitchRow({value, onChange, ...rest}: Props): ReactElement {
  const styles = useStyles();
  return (
    <RowFrame
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      mark={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>
            {value && <Icon name="check" color="accent" size={16} />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
