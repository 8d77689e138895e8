import { useState, type ReactElement } from 'react';
import { FailurePanel } from '../../components/FailurePanel';
import { FilterChips } from '../../components/filters';
import { FileImportProgress } from '../../components/runs/FileImportProgress';
import { MyRunsList } from '../../components/runs/MyRunsList';
import { RunFilterControl } from '../../components/runs/RunFilterControl';
import { IconButton, Spinner, Switcher, TitleBar } from '../../components/ui';
import { startFileImport, useIsImportingFiles } from '../../hooks/fileImport';
import { useRunsFrom, type SourceChoice } from '../../hooks/runList';
import { useRunLibrary } from '../../hooks/runs';
import { useText } from '../../i18n';

const SOURCES = [
  { value: 'all', icon: 'list' },
  { value: 'recorded', icon: 'watch-outline' },
  { value: 'downloaded', icon: 'download-outline' },
] as const;

export function MyRunsScreen(): ReactElement {
  const text = useText();
  const [source, setSource] = useState<SourceChoice>('all');
  const library = useRunLibrary();
  const runs = useRunsFrom(library.data?.runs, source);
  const isImportingFiles = useIsImportingFiles();

  const actions = (
    <>
      <IconButton
        icon="add"
        label={text.fileImport.action}
        busy={isImportingFiles}
        onPress={startFileImport}
      />
      <RunFilterControl runs={runs} />
    </>
  );
  return (
    <>
      <TitleBar title={text.common.tabs.MyRuns} actions={actions}>
        <Switcher<SourceChoice>
          label={text.runs.show}
          choices={SOURCES.map((choice) => ({ ...choice, label: text.runs.sources[choice.value] }))}
          value={source}
          onChange={setSource}
        />
      </TitleBar>
      <FileImportProgress />
      <FilterChips tab="runs" />
      {runs ? (
        <MyRunsList source={source} runs={runs} />
      ) : library.isError ? (
        <FailurePanel error={library.error} onRetry={library.refetch} />
      ) : (
        <Spinner />
      )}
    </>
  );
}
