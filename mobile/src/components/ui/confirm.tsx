import type { ReactElement } from 'react';
import { create } from 'zustand';
import { useText } from '../../i18n';
import { colours } from '../../theme';
import { ButtonPair } from './ButtonPair';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
}

type OpenQuestion = Question & { resolve: (confirmed: boolean) => void };

const useQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** Asks before something destructive. `Alert.alert` would show nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.resolve(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useQuestion();
  const text = useText();
  if (!open) return null;

  const answer = (confirmed: boolean): void => {
    useQuestion.setState({ open: null });
    open.resolve(confirmed);
  };
  return (
    <Dialog title={open.title} onClose={() => answer(false)}>
      <Text colour={colours.mutedText}>{open.message}</Text>
      <ButtonPair
        secondary={{ label: text.common.cancel, onPress: () => answer(false) }}
        primary={{ label: open.action, variant: 'danger', onPress: () => answer(true) }}
      />
    </Dialog>
  );
}
