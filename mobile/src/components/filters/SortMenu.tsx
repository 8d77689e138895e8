import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n';
import { setFilters, useFilters, type FilterTab } from '../../stores/filters';
import { BAR_FONT_SCALE, colours, space } from '../../theme';
import { ChoiceDialog, Icon, Tappable, Text } from '../ui';
import { sortingChoice } from './sortings';

/** Names a list's order, and changes it without the Filter Sheet. */
export function SortMenu({ tab }: { tab: FilterTab }): ReactElement {
  const text = useText();
  const [open, setOpen] = useState(false);
  const choice = sortingChoice(tab, useFilters(tab), (sorted) => setFilters(tab, sorted), text);
  const current = text.filters.sortings[choice.value];
  return (
    <>
      <Tappable
        aria-label={`${choice.label}: ${current}`}
        onPress={() => setOpen(true)}
        style={styles.link}
      >
        <Text colour={colours.link} maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {current}
        </Text>
        <Icon name="chevron-down" size={16} colour={colours.link} />
      </Tappable>
      {open && <ChoiceDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
