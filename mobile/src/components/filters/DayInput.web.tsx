import type { CSSProperties, ReactElement } from 'react';
import { scaledSize } from '../../device/fontScale';
import { BAR_FONT_SCALE, colours, CONTROL_HEIGHT, radius, space, typography } from '../../theme';
import { Text } from '../ui';
import type { DayInputProps } from './DayInput';

const row: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: 'minmax(56px, 2.25rem) 1fr',
  alignItems: 'center',
};

const input: CSSProperties = {
  minWidth: 0,
  height: CONTROL_HEIGHT,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.md,
  background: colours.input,
  color: colours.text,
  font: `${scaledSize(typography.body.fontSize, BAR_FONT_SCALE)}px Roboto, system-ui, sans-serif`,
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
