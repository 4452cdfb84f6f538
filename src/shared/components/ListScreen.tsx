import type {ReactElement, ReactNode} from 'react';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {Stack} from './Stack';
import {useScrolled} from './useScrolled';

interface Props<Item>
  extends
    Omit<ScreenFrameProps, 'children'>,
    Pick<
      FlashListProps<Item>,
      'onEndReached' | 'getItemType' | 'ListFooterComponent'
    > {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, above it: filters, a search box, notices. */
  header?: ReactNode;
  /** Shown when there are no items: an empty, loading or error state. */
  empty: ReactElement | null;
}

// Lists are newest first, so a new item must push the others down into view.
const SHOW_NEW_ITEMS = {disabled: true};

export function ListScreen<Item>({
  title,
  leading,
  action,
  footer,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  ...list
}: Props<Item>): ReactElement {
  const [scrolled, onScroll] = useScrolled();
  return (
    <ScreenFrame
      title={title}
      leading={leading}
      action={action}
      footer={footer}
      scrolled={scrolled}>
      <FlashList
        {...list}
        data={items}
        onScroll={onScroll}
        keyExtractor={keyOf}
        renderItem={({item}) => (
          <View style={styles.item}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          header ? <Stack style={styles.header}>{header}</Stack> : null
        }
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={SHOW_NEW_ITEMS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingBottom: space.lg},
  header: {paddingTop: space.xs, paddingBottom: space.lg},
  item: {paddingBottom: space.sm},
});
