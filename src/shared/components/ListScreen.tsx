import {useRef, type ReactElement, type ReactNode} from 'react';
import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {Stack} from './Stack';

interface Props<Item>
  extends
    Pick<ScreenFrameProps, 'title' | 'footer'>,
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
  footer,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  ...list
}: Props<Item>): ReactElement {
  const scroll = useRef<FlashListRef<Item>>(null);
  useScrollToTop(scroll);
  return (
    <ScreenFrame title={title} footer={footer}>
      {({heading, onScroll}) => (
        <FlashList
          {...list}
          ref={scroll}
          tabIndex={0}
          data={items}
          onScroll={onScroll}
          keyExtractor={keyOf}
          renderItem={({item}) => (
            <View style={styles.item}>{renderItem(item)}</View>
          )}
          ListHeaderComponent={
            heading || header ? (
              <Stack style={styles.header}>
                {heading}
                {header}
              </Stack>
            ) : null
          }
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={SHOW_NEW_ITEMS}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingBottom: space.lg},
  header: {paddingTop: space.xs, paddingBottom: space.lg},
  item: {paddingBottom: space.sm},
});
