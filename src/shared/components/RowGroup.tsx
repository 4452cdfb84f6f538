import {
  Children,
  createContext,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles, radius} from '../theme';

export const InRowGroup = createContext(false);

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'testID'> {
  children: ReactNode;
}

/** Several rows in one card, with a line between each two. */
export function RowGroup({children, ...rest}: Props): ReactElement {
  const styles = useStyles();
  return (
    <InRowGroup value>
      <View {...rest} style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View key={child.key} style={index > 0 && styles.divided}>
              {child}
            </View>
          ))}
      </View>
    </InRowGroup>
  );
}

const useStyles = makeStyles(colors => ({
  group: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
}));
