import { useScrollToTop } from '@react-navigation/native';
import type { RouteSummary } from '@running-routes/core/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FoundRoutes } from '../../hooks/discover';
import { useText } from '../../i18n';
import { space } from '../../theme';
import { CardList, IconButton } from '../ui';
import { NoRoutesPanel, ResultsNotice } from './ResultsStatus';
import { RouteCard } from './RouteCard';

interface RouteActions {
  onOpen: (routeId: string) => void;
  onShow: (route: RouteSummary) => void;
}

interface RowProps extends RouteActions {
  route: RouteSummary;
  selected: boolean;
  isFromUser: boolean;
}

/** Each answer brings new objects, also for the routes that are on screen already. */
function isSameRow(before: RowProps, after: RowProps): boolean {
  return replaceEqualDeep(before, after) === before;
}

const Row = memo(function Row({ route, selected, isFromUser, onOpen, onShow }: RowProps) {
  const label = useText().discover.showOnMap(route.title);
  const icon = selected ? 'location' : 'location-outline';
  return (
    <RouteCard
      route={route}
      selected={selected}
      awayM={isFromUser ? route.awayM : null}
      onPress={() => onOpen(route.id)}
      action={<IconButton icon={icon} shape="bare" label={label} onPress={() => onShow(route)} />}
    />
  );
}, isSameRow);

export interface ResultsListHandle {
  scrollToRoute(routeId: string): void;
  scrollToTop(): void;
}

interface Props extends RouteActions {
  found: FoundRoutes;
  routes: readonly RouteSummary[];
  selectedId: string | undefined;
  onWiden: () => void;
  ref: Ref<ResultsListHandle>;
}

export function ResultsList(props: Props): ReactElement {
  const { found, routes, selectedId, onWiden, ref, ...actions } = props;
  const list = useRef<FlashListRef<RouteSummary>>(null);
  useScrollToTop(list);
  useImperativeHandle(ref, () => ({
    scrollToRoute(routeId) {
      const index = routes.findIndex(({ id }) => id === routeId);
      if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
    },
    scrollToTop: () => list.current?.scrollToTop({ animated: false }),
  }));
  return (
    <CardList
      ref={list}
      testID="route-list"
      items={routes}
      renderItem={({ item }) => (
        <Row
          route={item}
          selected={item.id === selectedId}
          isFromUser={!!found.area.from}
          {...actions}
        />
      )}
      header={
        <View style={styles.header}>
          <ResultsNotice found={found} />
        </View>
      }
      empty={<NoRoutesPanel found={found} onWiden={onWiden} />}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
