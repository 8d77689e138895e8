import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { config } from '../../config';
import { showFailure } from '../../hooks/queryClient';
import { useText } from '../../i18n';
import { SettingsGroup, SettingsRow } from './SettingsRow';

const GEONAMES_URL = 'https://www.geonames.org/about.html';

export function AboutRows(): ReactElement {
  const { settings } = useText();
  const { supportEmail } = config;
  return (
    <SettingsGroup title={settings.groups.about}>
      {supportEmail && (
        <SettingsRow
          icon="mail"
          tile="blue"
          title={settings.support}
          subtitle={supportEmail}
          onPress={() => openURL(`mailto:${supportEmail}`).catch(showFailure)}
        />
      )}
      <SettingsRow
        icon="earth"
        tile="slate"
        title={settings.credits}
        subtitle={settings.creditsHint}
        onPress={() => openURL(GEONAMES_URL).catch(showFailure)}
      />
    </SettingsGroup>
  );
}
