import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailurePanel } from '../../components/FailurePanel';
import { BackButton, MessagePanel, Notice, Panel, Spinner, TitleBar } from '../../components/ui';
import { OwnRouteCard } from '../../components/uploads/OwnRouteCard';
import { PendingUpload } from '../../components/uploads/PendingUpload';
import { useOwnRoutes } from '../../hooks/ownRoutes';
import { usePendingUploads } from '../../hooks/uploads';
import { failureMessage, useText } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenParams';
import { space } from '../../theme';

export function MyUploadsScreen({ navigation }: ScreenProps<'MyUploads'>): ReactElement {
  const text = useText();
  const words = text.uploads;
  const { bottom } = useSafeAreaInsets();
  const { data: routes, error, refetch } = useOwnRoutes();
  const pending = usePendingUploads();

  function insteadOfRoutes(): ReactElement | null {
    if (error) return <FailurePanel error={error} onRetry={refetch} />;
    if (!routes) return <Spinner />;
    if (pending.length > 0) return null;
    const showRuns = (): void => navigation.popTo('Tabs', { screen: 'MyRuns' });
    return (
      <MessagePanel
        icon="cloud-upload-outline"
        title={words.noneTitle}
        message={words.noneMessage}
        actions={[{ label: text.discover.uploadRun, onPress: showRuns }]}
      />
    );
  }

  const notes = pending.map((workoutHash) => (
    <Panel key={workoutHash}>
      <PendingUpload workoutHash={workoutHash} withTitle />
    </Panel>
  ));
  if (error && routes?.length) {
    const retry = { label: text.common.retry, onPress: refetch };
    notes.push(
      <Notice key="stale" tone="error" message={failureMessage(error, text)} action={retry} />,
    );
  }

  return (
    <>
      <TitleBar title={text.settings.myUploads} leading={<BackButton />} />
      <FlatList
        data={routes}
        renderItem={({ item }) => <OwnRouteCard route={item} />}
        ListHeaderComponent={notes.length > 0 ? <>{notes}</> : null}
        ListHeaderComponentStyle={styles.notes}
        ListEmptyComponent={insteadOfRoutes()}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + space.gutter }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, padding: space.gutter },
  notes: { gap: space.md },
});
