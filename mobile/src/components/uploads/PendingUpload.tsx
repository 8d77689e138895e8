import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQueueActions, useQueueStatus } from '../../hooks/uploads';
import { failureMessage, useText } from '../../i18n';
import { space } from '../../theme';
import { Button, ButtonPair, confirm, Notice, Text } from '../ui';

interface Props {
  workoutHash: string;
  /** For a list, where it is not clear which run this is. */
  withTitle?: boolean;
  onEdit?: () => void;
}

/** An upload that is waiting, under way or has failed, with what can be done about it. */
export function PendingUpload({ workoutHash, withTitle, onEdit }: Props): ReactElement | null {
  const status = useQueueStatus(workoutHash);
  const { cancel, retry } = useQueueActions(workoutHash);
  const text = useText();
  const words = text.uploads;
  if (status.state === 'none' || status.state === 'uploaded') return null;

  const askToCancel = async (): Promise<void> => {
    const { cancelTitle: title, cancelMessage: message, doNotUpload: action } = words;
    if (await confirm({ title, message, action })) cancel();
  };
  const cancelButton = { label: words.cancelUpload, onPress: askToCancel };
  return (
    <View style={styles.stack}>
      {withTitle && <Text bold>{status.request.details.title}</Text>}
      {status.state === 'uploading' && (
        <Notice icon="cloud-upload" message={words.states.uploading} />
      )}
      {status.state === 'queued' && (
        <>
          <Notice icon="time" message={words.willUpload} />
          <Button variant="outline" {...cancelButton} />
        </>
      )}
      {status.state === 'failed' && (
        <>
          <Notice
            tone="error"
            message={words.failedBecause(failureMessage(status, text))}
            action={onEdit && { label: words.edit, onPress: onEdit }}
          />
          <ButtonPair
            secondary={cancelButton}
            primary={{ label: text.common.retry, onPress: retry }}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
