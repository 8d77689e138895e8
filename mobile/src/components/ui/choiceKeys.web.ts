import type { KeyboardEvent } from 'react';

const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Arrows only move, since choosing may close a dialog or send a rating. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: choice } = event;
  const step = STEPS[key];
  if (event.altKey || event.metaKey || (key !== ' ' && !step)) return;
  event.preventDefault();
  if (!step) return event.repeat ? undefined : choice.click();

  const choices = [...(choice.parentElement?.children ?? [])] as HTMLElement[];
  choices.at((choices.indexOf(choice) + step) % choices.length)?.focus();
}

/** Space and the arrows for a radio button or tab. react-native-web gives them only Enter. */
export const choiceKeys = { onKeyDown };
