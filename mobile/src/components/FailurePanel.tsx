import type { ReactElement } from 'react';
import { failureMessage, useText } from '../i18n';
import { colours } from '../theme';
import { MessagePanel } from './ui';

interface Props {
  error: unknown;
  onRetry: () => unknown;
  compact?: boolean;
}

/** Shown in place of content that failed to load, so that a failure never looks like an empty list. */
export function FailurePanel({ error, onRetry, compact }: Props): ReactElement {
  const text = useText();
  return (
    <MessagePanel
      icon="alert-circle-outline"
      iconColour={colours.dangerText}
      title={text.common.couldNotLoad}
      message={failureMessage(error, text)}
      actions={[{ label: text.common.retry, onPress: onRetry }]}
      compact={compact}
    />
  );
}
