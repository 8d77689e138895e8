import type { ReactElement } from 'react';
import { useText } from '../../i18n';
import { clearFilters, type FilterTab } from '../../stores/filters';
import { MessagePanel } from '../ui';

/** For a list that is empty only because of its filters. */
export function NoMatchesPanel(props: { tab: FilterTab; compact?: boolean }): ReactElement {
  const { filters } = useText();
  return (
    <MessagePanel
      icon="options-outline"
      title={filters.noMatches[props.tab]}
      message={filters.noMatchesHint}
      actions={[{ label: filters.clear, onPress: () => clearFilters(props.tab) }]}
      compact={props.compact}
    />
  );
}
