import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useActiveLanguage, useFigures, useText } from '../../i18n';
import { space } from '../../theme';
import { Button, IconButton } from '../ui';

export interface DayInputProps {
  label: string;
  /** As `2027-01-31`. */
  day: string | undefined;
  onChange: (day: string | undefined) => void;
}

/** Opens the platform's calendar: in place on iOS, as a dialog on Android. */
export function DayInput({ label, day, onChange }: DayInputProps): ReactElement {
  const { filters } = useText();
  const figures = useFigures();
  const language = useActiveLanguage();
  const [open, setOpen] = useState(false);
  const shown = `${label}: ${day ? figures.date(parseISO(day), 'day') : filters.any}`;
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="outline"
          icon="calendar-outline"
          label={shown}
          onPress={() => setOpen(!open)}
          style={styles.button}
        />
        {day && (
          <IconButton
            icon="close"
            shape="tile"
            label={filters.remove(shown)}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
      {open && (
        <DateTimePicker
          testID="day-picker"
          mode="date"
          display={Platform.select({ ios: 'inline', default: 'default' })}
          themeVariant="dark"
          locale={language}
          value={day ? parseISO(day) : new Date()}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(formatISO(date, { representation: 'date' }));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, justifyContent: 'flex-start' },
});
