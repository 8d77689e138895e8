import { useState, type ComponentProps, type ReactElement } from 'react';
import { usePreferenceChange } from '../../hooks/account';
import { useText } from '../../i18n';
import { usePreferences } from '../../stores/preferences';
import { ChoiceDialog, choicesFrom } from '../ui';
import { SettingsGroup, SettingsRow } from './SettingsRow';

interface ChoiceRowProps<Value extends string> extends Pick<
  ComponentProps<typeof SettingsRow>,
  'icon' | 'tile' | 'title'
> {
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactElement {
  const { labels, value, onChange, ...row } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow {...row} subtitle={labels[value]} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceDialog
          label={row.title}
          choices={choicesFrom(labels)}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function PreferenceRows(): ReactElement {
  const { settings } = useText();
  const preferences = usePreferences();
  const change = usePreferenceChange();
  return (
    <SettingsGroup title={settings.groups.preferences}>
      <ChoiceRow
        icon="language"
        tile="violet"
        title={settings.language}
        labels={settings.locales}
        value={preferences.locale}
        onChange={(locale) => change.mutate({ locale })}
      />
      <ChoiceRow
        icon="speedometer"
        tile="green"
        title={settings.units}
        labels={settings.unitNames}
        value={preferences.units}
        onChange={(units) => change.mutate({ units })}
      />
    </SettingsGroup>
  );
}
