import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FoundRoutes } from '../../hooks/discover';
import { failureMessage, useText } from '../../i18n';
import { FailurePanel } from '../FailurePanel';
import { NoMatchesPanel } from '../filters';
import { MessagePanel, Notice, type ButtonProps } from '../ui';

/** What there is to say above the routes. */
export function ResultsNotice({ found }: { found: FoundRoutes }): ReactElement | null {
  const { results, area, status, error, isFilteredOut, retry } = found;
  const text = useText();
  const { common, discover } = text;
  if (!results?.routes.length && !isFilteredOut) return null;
  if (status === 'offline') {
    const message = `${common.offline}. ${discover.lastResults}`;
    return <Notice icon="cloud-offline-outline" message={message} />;
  }
  if (status === 'failed') {
    const action = { label: common.retry, onPress: retry };
    return <Notice tone="error" message={failureMessage(error, text)} action={action} />;
  }
  if (area.kind === 'world') return <Notice icon="search" message={discover.chooseAPlace} />;
  return results?.more ? <Notice message={discover.narrowDown} /> : null;
}

interface Props {
  found: FoundRoutes;
  onWiden: () => void;
}

/** Says why the list is empty. */
export function NoRoutesPanel({ found, onWiden }: Props): ReactElement | null {
  const { area, status, error, isFilteredOut, retry } = found;
  const { common, discover } = useText();
  const navigation = useNavigation();
  if (status === 'searching') return null;
  if (isFilteredOut) return <NoMatchesPanel tab="discover" compact />;
  if (status === 'failed') return <FailurePanel error={error} onRetry={retry} compact />;
  if (status === 'offline') {
    const message = discover.nothingSaved;
    return <MessagePanel icon="cloud-offline" title={common.offline} message={message} compact />;
  }
  const widen: ButtonProps = { label: discover.widen, icon: 'expand', onPress: onWiden };
  const upload: ButtonProps = {
    label: discover.uploadRun,
    variant: 'outline',
    onPress: () => navigation.navigate('Tabs', { screen: 'MyRuns' }),
  };
  const actions = area.kind === 'world' ? [upload] : [widen, upload];
  return <MessagePanel icon="map-outline" title={discover.empty} actions={actions} compact />;
}
