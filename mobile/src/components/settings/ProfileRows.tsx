import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { profileChangeSchema } from '@running-routes/core/contract';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount, useRename } from '../../hooks/account';
import { failureMessage, useText } from '../../i18n';
import { colours } from '../../theme';
import { FormField } from '../forms/FormField';
import { ButtonPair, Dialog, Notice, Text } from '../ui';
import { SettingsGroup, SettingsRow } from './SettingsRow';

function RenameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const text = useText();
  const { displayName } = useAccount();
  const rename = useRename();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileChangeSchema),
    defaultValues: { displayName },
  });
  const submit = handleSubmit((change) => rename.mutate(change, { onSuccess: onClose }));
  return (
    <Dialog
      title={text.settings.displayName}
      onShow={() => setFocus('displayName')}
      onClose={onClose}
    >
      <Text colour={colours.mutedText}>{text.settings.displayNameHint}</Text>
      <FormField
        control={control}
        name="displayName"
        label={text.settings.name}
        onSubmitEditing={() => submit()}
      />
      {rename.error && <Notice tone="error" message={failureMessage(rename.error, text)} />}
      <ButtonPair
        secondary={{ label: text.common.cancel, onPress: onClose }}
        primary={{ label: text.common.save, onPress: submit, busy: rename.isPending }}
      />
    </Dialog>
  );
}

export function ProfileRows(): ReactElement {
  const { settings } = useText();
  const { displayName, isPro } = useAccount();
  const navigation = useNavigation();
  const [renaming, setRenaming] = useState(false);
  return (
    <SettingsGroup title={settings.groups.account}>
      <SettingsRow
        icon="person"
        tile="blue"
        title={settings.displayName}
        subtitle={displayName}
        onPress={() => setRenaming(true)}
      />
      <SettingsRow
        icon="star"
        tile="amber"
        title={settings.pro}
        subtitle={isPro ? settings.proActive : settings.proOffer}
        onPress={() => navigation.navigate('Pro')}
      />
      {renaming && <RenameDialog onClose={() => setRenaming(false)} />}
    </SettingsGroup>
  );
}
