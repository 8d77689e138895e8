export interface Choice<Value> {
  value: Value;
  label: string;
}

/** One choice for each key of a catalogue's labels, in their order. */
export function choicesFrom<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
