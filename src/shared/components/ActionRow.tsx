import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {space} from '../theme';

const ItemStyle = createContext<ViewStyle | null>(null);

/** Buttons two to a row. One whose label needs more room takes a row alone. */
export function ActionRow({children}: {children: ReactNode}): ReactElement {
  return (
    <ItemStyle value={styles.item}>
      <View style={styles.row}>{children}</View>
    </ItemStyle>
  );
}

export function useActionRowItem(): ViewStyle | null {
  return useContext(ItemStyle);
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  item: {flexGrow: 1, minWidth: '40%'},
});
