import { sortedBy } from '@running-routes/core/filters';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailurePanel } from '../../components/FailurePanel';
import { RunCard } from '../../components/runs/RunCard';
import {
  BackButton,
  CardList,
  IconButton,
  MessagePanel,
  Spinner,
  TitleBar,
} from '../../components/ui';
import { showRunAgain } from '../../hooks/runChanges';
import { useRunLibrary, type Run } from '../../hooks/runs';
import { useText } from '../../i18n';

function HiddenRunCard({ run }: { run: Run }): ReactElement {
  const label = useText().runs.showAgain;
  const action = (
    <IconButton
      icon="eye-outline"
      shape="bare"
      label={label}
      onPress={() => showRunAgain(run.id)}
    />
  );
  return <RunCard run={run} action={action} />;
}

function HiddenRuns(): ReactElement {
  const { noHiddenRuns, noHiddenRunsHint } = useText().runs;
  const { bottom } = useSafeAreaInsets();
  const library = useRunLibrary();
  if (library.isPending) return <Spinner />;
  if (library.isError) return <FailurePanel error={library.error} onRetry={library.refetch} />;

  const hiddenRuns = library.data.runs.filter(({ hidden }) => hidden);
  return (
    <CardList
      testID="run-list"
      items={sortedBy(hiddenRuns, ({ datedAt }) => datedAt, 'desc')}
      renderItem={({ item }) => <HiddenRunCard run={item} />}
      empty={<MessagePanel icon="eye-outline" title={noHiddenRuns} message={noHiddenRunsHint} />}
      bottomInset={bottom}
    />
  );
}

export function HiddenRunsScreen(): ReactElement {
  return (
    <>
      <TitleBar title={useText().runs.hiddenRuns} leading={<BackButton />} />
      <HiddenRuns />
    </>
  );
}
