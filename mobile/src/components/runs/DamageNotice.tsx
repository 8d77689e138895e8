import type { ReactElement } from 'react';
import { useDamagedRunRemoval } from '../../hooks/runChanges';
import { useText } from '../../i18n';
import { confirm, Notice } from '../ui';

interface Props {
  message: string;
  runIds: readonly string[];
  onRemoved?: () => void;
}

/** Says that stored runs can't be read, and offers the way out. */
export function DamageNotice({ message, runIds, onRemoved }: Props): ReactElement {
  const { remove, removeDamaged, removeDamagedWarning } = useText().runs;
  const removal = useDamagedRunRemoval();
  const askAndRemove = async (): Promise<void> => {
    if (await confirm({ title: removeDamaged, message: removeDamagedWarning, action: remove })) {
      removal.mutate(runIds, { onSuccess: onRemoved });
    }
  };
  const action = { label: remove, onPress: askAndRemove, busy: removal.isPending };
  return <Notice tone="error" message={message} action={action} />;
}
