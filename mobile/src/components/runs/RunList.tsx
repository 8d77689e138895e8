import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Run } from '../../hooks/runs';
import { space } from '../../theme';
import { ListCell } from './ListCell';
import { PausedWhenCovered } from './PausedWhenCovered';

interface Props extends Pick<FlashListProps<Run>, 'refreshControl' | 'renderItem'> {
  runs: readonly Run[];
  header?: ReactElement;
  /** Shown when there are no runs. */
  empty: ReactElement;
  /** Keeps the last card clear of the home bar. */
  bottomInset?: number;
  ref?: Ref<FlashListRef<Run>>;
}

// FlashList would hold the top card in place, and so put a new run out of sight above it.
const FOLLOW_THE_TOP = { disabled: true };

/** In points. A browser's default is twice this, and each card beyond the screen slows a filter. */
const DRAW_AHEAD = 250;

function keyOf(run: Run): string {
  return run.id;
}

function typeOf(run: Run): string {
  return run.source;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** Draws only the cards in view, however many runs there are. */
export function RunList({ runs, header, empty, bottomInset = 0, ...rest }: Props): ReactElement {
  return (
    <PausedWhenCovered>
      <FlashList
        {...rest}
        testID="run-list"
        data={runs}
        keyExtractor={keyOf}
        getItemType={typeOf}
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
