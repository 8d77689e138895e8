import { useNavigation } from '@react-navigation/native';
import type { FullRoute } from '@running-routes/core/contract';
import type { ReactElement } from 'react';
import { useDownload, useDownloadedRun } from '../../hooks/runs';
import { useText } from '../../i18n';
import { Button, showToast } from '../ui';

/** Adds the route to My Runs or, when it is there already, opens that entry. */
export function DownloadButton({ route }: { route: FullRoute }): ReactElement {
  const text = useText().sharedRoute;
  const navigation = useNavigation();
  const downloaded = useDownloadedRun(route.id);
  const download = useDownload();
  if (downloaded) {
    const open = (): void => navigation.navigate('RunDetail', { runId: downloaded.id });
    return <Button icon="checkmark-circle-outline" label={text.openDownload} onPress={open} />;
  }
  const onSuccess = (): void => showToast({ message: text.downloaded });
  return (
    <Button
      icon="download-outline"
      label={text.download}
      busy={download.isPending}
      onPress={() => download.mutate(route, { onSuccess })}
    />
  );
}
