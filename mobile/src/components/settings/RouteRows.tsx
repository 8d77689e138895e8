import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/account';
import { useUnblocking } from '../../hooks/moderation';
import { useText } from '../../i18n';
import { confirm, showToast } from '../ui';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function RouteRows(): ReactElement {
  const { settings, runs } = useText();
  const { uploadCount } = useAccount();
  const navigation = useNavigation();
  const unblocking = useUnblocking();

  const unblock = async (): Promise<void> => {
    const { blockedAuthors: title, unblockMessage: message, unblock: action } = settings;
    if (!(await confirm({ title, message, action }))) return;
    unblocking.mutate(undefined, { onSuccess: () => showToast({ message: settings.unblocked }) });
  };

  return (
    <SettingsGroup title={settings.groups.routes}>
      <SettingsRow
        icon="cloud-upload"
        tile="violet"
        title={settings.myUploads}
        subtitle={settings.uploadCount(uploadCount)}
        onPress={() => navigation.navigate('MyUploads')}
      />
      <SettingsRow
        icon="eye-off"
        tile="green"
        title={runs.hiddenRuns}
        subtitle={settings.hiddenRunsHint}
        onPress={() => navigation.navigate('HiddenRuns')}
      />
      <SettingsRow
        icon="ban"
        tile="slate"
        title={settings.blockedAuthors}
        subtitle={settings.blockedAuthorsHint}
        onPress={unblock}
        busy={unblocking.isPending}
      />
    </SettingsGroup>
  );
}
