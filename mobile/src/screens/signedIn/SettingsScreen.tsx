import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PrivacyPolicyLink } from '../../components/PrivacyPolicyLink';
import { AboutRows } from '../../components/settings/AboutRows';
import { LeavingRows } from '../../components/settings/LeavingRows';
import { PreferenceRows } from '../../components/settings/PreferenceRows';
import { ProfileRows } from '../../components/settings/ProfileRows';
import { RouteRows } from '../../components/settings/RouteRows';
import { TitleBar } from '../../components/ui';
import { useText } from '../../i18n';
import { space } from '../../theme';

export function SettingsScreen(): ReactElement {
  return (
    <>
      <TitleBar title={useText().common.tabs.Settings} />
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <ProfileRows />
        <PreferenceRows />
        <RouteRows />
        <AboutRows />
        <LeavingRows />
        <PrivacyPolicyLink />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, padding: space.gutter } });
