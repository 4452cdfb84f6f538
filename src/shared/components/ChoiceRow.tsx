import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../theme';
import {Icon} from './Icon';
import {RowFrame, type RowContent} from './RowFrame';

interface Props extends RowContent {
  selected: boolean;
  onPress: () => void;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
}

export function ChoiceRow({
  selected,
  multiple = false,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <RowFrame
      {...rest}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      mark={
        <View
          style={[
            styles.mark,
            multiple && styles.square,
            selected && styles.selected,
          ]}>
          {selected && <Icon name="check" color="onAccent" size={18} />}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(colors => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  square: {borderRadius: radius.sm},
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
