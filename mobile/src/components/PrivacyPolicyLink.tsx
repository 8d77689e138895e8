import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { config } from '../config';
import { showFailure } from '../hooks/queryClient';
import { useText } from '../i18n';
import { Button } from './ui';

/** The operator's policy, which both stores want linked in an app that reads health data. */
export function PrivacyPolicyLink(): ReactElement | null {
  const label = useText().common.privacyPolicy;
  const url = config.privacyPolicyUrl;
  if (!url) return null;
  return <Button variant="link" label={label} onPress={() => openURL(url).catch(showFailure)} />;
}
