import type { RouteSummary } from '@running-routes/core/contract';
import { memo, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { FoundRoutes } from '../../hooks/discover';
import { useText } from '../../i18n';
import { space } from '../../theme';
import { IconButton } from '../ui';
import { NoRoutesPanel, ResultsNotice } from './ResultsStatus';
import { RouteCard } from './RouteCard';

/** Long enough for the list to draw the cards near where it has jumped to. */
const REDRAW_MS = 120;

interface RouteActions {
  onOpen: (route: RouteSummary) => void;
  onShow: (route: RouteSummary) => void;
}

interface RowProps extends RouteActions {
  route: RouteSummary;
  selected: boolean;
  isFromUser: boolean;
}

const Row = memo(function Row({ route, selected, isFromUser, onOpen, onShow }: RowProps) {
  const label = useText().discover.showOnMap(route.title);
  const icon = selected ? 'location' : 'location-outline';
  return (
    <View style={styles.row}>
      <RouteCard
        route={route}
        selected={selected}
        awayM={isFromUser ? route.awayM : null}
        onPress={() => onOpen(route)}
        action={<IconButton icon={icon} shape="bare" label={label} onPress={() => onShow(route)} />}
      />
    </View>
  );
});

export interface ResultsListHandle {
  scrollToRoute(routeId: string): void;
  scrollToTop(): void;
}

interface Props extends RouteActions {
  found: FoundRoutes;
  selectedId: string | undefined;
  onWiden: () => void;
  ref: Ref<ResultsListHandle>;
}

export function ResultsList(props: Props): ReactElement {
  const { found, selectedId, onWiden, ref, ...actions } = props;
  const routes = found.results?.routes;
  const list = useRef<FlatList<RouteSummary>>(null);
  const scrollToIndex = (index: number): void => {
    const isListed = index >= 0 && index < (list.current?.props.data?.length ?? 0);
    if (isListed) list.current?.scrollToIndex({ index });
  };
  useImperativeHandle(ref, () => ({
    scrollToRoute: (routeId) => scrollToIndex(routes?.findIndex(({ id }) => id === routeId) ?? -1),
    scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <FlatList
      ref={list}
      testID="route-list"
      data={routes}
      renderItem={({ item }) => (
        <Row
          route={item}
          selected={item.id === selectedId}
          isFromUser={!!found.area.from}
          {...actions}
        />
      )}
      ListHeaderComponent={<ResultsNotice found={found} />}
      ListEmptyComponent={<NoRoutesPanel found={found} onWiden={onWiden} />}
      // Cards differ in height, so one that has not been drawn is first approached by estimate.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        if (!averageItemLength) return;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => scrollToIndex(index), REDRAW_MS);
      }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  row: { paddingTop: space.sm },
});
