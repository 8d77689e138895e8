import type { CSSProperties, ReactElement } from 'react';
import { colours, CONTROL_HEIGHT, radius, space, typography } from '../../theme';
import { Text } from '../ui';
import type { DayInputProps } from './DayInput';

const row: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: '56px 1fr',
  alignItems: 'center',
};

const input: CSSProperties = {
  height: CONTROL_HEIGHT,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.md,
  background: colours.input,
  color: colours.text,
  font: `${typography.body.fontSize}px Roboto, system-ui, sans-serif`,
};

/** The browser's own date field; the phones' picker draws nothing here. */
export function DayInput({ label, day, onChange }: DayInputProps): ReactElement {
  return (
    <label style={row}>
      <Text colour={colours.mutedText}>{label}</Text>
      <input
        type="date"
        // Without a maximum, the field takes six digits for the year.
        max="9999-12-31"
        value={day ?? ''}
        onChange={({ target }) => onChange(target.value || undefined)}
        style={input}
      />
    </label>
  );
}
