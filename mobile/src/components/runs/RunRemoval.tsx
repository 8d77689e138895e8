import type { ReactElement } from 'react';
import { isDeletable, type Run } from '../../device/runStorage';
import { showRunAgain, useHiding, useRunDeletion } from '../../hooks/runChanges';
import { useText } from '../../i18n';
import { Button, confirm } from '../ui';

interface Props {
  run: Run;
  /** The run has left My Runs. */
  onRemoved: () => void;
}

/** Hide for what was recorded, and Delete for what can be added again. */
export function RunRemoval({ run, onRemoved }: Props): ReactElement {
  const { runs: text, common } = useText();
  const hiding = useHiding();
  const deletion = useRunDeletion();

  const askAndDelete = async (): Promise<void> => {
    const [title, message] = [text.deleteQuestion[run.source], text.deleteWarning[run.source]];
    if (await confirm({ title, message, action: common.delete })) {
      deletion.mutate(run.id, { onSuccess: onRemoved });
    }
  };
  return (
    <>
      {run.source === 'recorded' && (
        <Button
          variant="outline"
          label={run.hidden ? text.showAgain : text.hide}
          busy={hiding.isPending}
          onPress={() =>
            run.hidden ? showRunAgain(run.id) : hiding.mutate(run.id, { onSuccess: onRemoved })
          }
        />
      )}
      {isDeletable(run) && (
        <Button
          variant="outline"
          icon="trash-outline"
          label={text.delete[run.source]}
          busy={deletion.isPending}
          onPress={askAndDelete}
        />
      )}
    </>
  );
}
