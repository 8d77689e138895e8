import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ListCell } from './ListCell';
import { PausedWhenCovered } from './PausedWhenCovered';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'testID' | 'refreshControl' | 'renderItem'
> {
  items: readonly Item[];
  header?: ReactElement;
  /** Shown when there are no items. */
  empty: ReactElement;
  /** Keeps the last card clear of the home bar. */
  bottomInset?: number;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList would hold the top card in place, and so put a new one out of sight above it.
const FOLLOW_THE_TOP = { disabled: true };

/** In points. A browser's default is twice this, and each card beyond the screen slows a filter. */
const DRAW_AHEAD = 250;

/** FlashList lays out every item at each change, so it is given more only as the reader nears them. */
const FIRST_ITEMS = 200;
const SCREENS_BEFORE_THE_END = 5;

function keyOf({ id }: { id: string }): string {
  return id;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** Draws only the cards in view, however many there are, and reuses them for other items. */
export function CardList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { items, header, empty, bottomInset = 0, ...rest } = props;
  const [most, setMost] = useState(FIRST_ITEMS);
  const data = useMemo(() => items.slice(0, most), [items, most]);
  return (
    <PausedWhenCovered>
      <FlashList
        {...rest}
        data={data}
        onEndReached={items.length > most ? () => setMost(2 * most) : undefined}
        onEndReachedThreshold={SCREENS_BEFORE_THE_END}
        keyExtractor={keyOf}
        drawDistance={DRAW_AHEAD}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header ?? Gap}
        ListEmptyComponent={empty}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + space.gutter }]}
      />
    </PausedWhenCovered>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  gap: { height: space.md },
});
