import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useListedRuns, type SourceChoice } from '../../hooks/runList';
import { useRunLibrary, type Run } from '../../hooks/runs';
import { refreshWorkouts } from '../../hooks/workoutSync';
import { useText } from '../../i18n';
import { useFilters } from '../../stores/filters';
import { colours, space } from '../../theme';
import { SortMenu } from '../filters';
import { CardList, IconButton, Text } from '../ui';
import { WorkoutAccessPanel } from '../workouts/WorkoutAccessPanel';
import { WorkoutSyncNotice } from '../workouts/WorkoutSyncNotice';
import { DamageNotice } from './DamageNotice';
import { NoRunsPanel } from './NoRunsPanel';
import { RunCard } from './RunCard';

function renderCard({ item }: ListRenderItemInfo<Run>): ReactElement {
  return <RunCard run={item} />;
}

function LibraryDamage(): ReactElement | null {
  const text = useText().runs;
  const runIds = useRunLibrary().data?.damagedIds ?? [];
  if (runIds.length === 0) return null;
  return <DamageNotice message={text.damaged(runIds.length)} runIds={runIds} />;
}

interface Props {
  source: SourceChoice;
  /** All from that source, before filters. */
  runs: readonly Run[];
}

export const MyRunsList = memo(function MyRunsList({ source, runs }: Props): ReactElement {
  const text = useText().runs;
  const filters = useFilters('runs');
  const listed = useListedRuns(runs, filters);
  const { mutate: refresh, isPending } = useMutation({ mutationFn: refreshWorkouts });
  const list = useRef<FlashListRef<Run>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filters, source]);
  useScrollToTop(list);

  const header = (
    <View style={styles.header}>
      <WorkoutSyncNotice />
      <LibraryDamage />
      {listed.length > 0 && source !== 'downloaded' && <WorkoutAccessPanel compact />}
      <View style={styles.row}>
        <Text bold>{text.count(listed.length)}</Text>
        {/* A browser has no pull to refresh, and a screen reader no easy way to pull. */}
        <IconButton
          icon="sync-outline"
          shape="bare"
          colour={colours.link}
          label={text.refresh}
          busy={isPending}
          onPress={() => refresh()}
          style={styles.refresh}
        />
        {listed.length > 1 && <SortMenu tab="runs" />}
      </View>
    </View>
  );
  return (
    <CardList
      ref={list}
      testID="run-list"
      items={listed}
      renderItem={renderCard}
      header={header}
      empty={<NoRunsPanel source={source} runs={runs} />}
      refreshControl={
        <RefreshControl refreshing={isPending} onRefresh={refresh} tintColor={colours.link} />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  refresh: { marginRight: 'auto' },
});
