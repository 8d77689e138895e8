import type { ReactElement } from 'react';
import { signOut, useAccount, useAccountDeletion } from '../../hooks/account';
import { useText } from '../../i18n';
import { confirm } from '../ui';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function LeavingRows(): ReactElement {
  const { settings, common } = useText();
  const { email } = useAccount();
  const deletion = useAccountDeletion();

  const askToSignOut = async (): Promise<void> => {
    const { signOut: title, signOutMessage: message } = settings;
    if (await confirm({ title, message, action: title })) await signOut();
  };
  const askToDelete = async (): Promise<void> => {
    const { deleteAccount: title, deleteAccountMessage: message } = settings;
    if (await confirm({ title, message, action: common.delete })) deletion.mutate();
  };

  return (
    <SettingsGroup>
      <SettingsRow
        icon="log-out"
        tile="slate"
        title={settings.signOut}
        subtitle={email}
        onPress={askToSignOut}
      />
      <SettingsRow
        icon="trash"
        tile="red"
        title={settings.deleteAccount}
        subtitle={settings.deleteAccountHint}
        onPress={askToDelete}
        busy={deletion.isPending}
      />
    </SettingsGroup>
  );
}
