import type { ReactElement } from 'react';
import { useGpxExport, type ExportedRoute } from '../../hooks/gpxExport';
import { useText } from '../../i18n';
import { IconButton } from '../ui';

export function ExportGpxButton(route: ExportedRoute): ReactElement {
  const { mutate, isPending } = useGpxExport();
  return (
    <IconButton
      icon="share-outline"
      label={useText().runs.exportGpx}
      disabled={isPending}
      onPress={() => mutate(route)}
    />
  );
}
