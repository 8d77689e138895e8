import type { ReactElement } from 'react';
import { useText } from '../../i18n';
import { recentSearches, type RecentSearch } from '../../stores/discover';
import { colours } from '../../theme';
import { MessagePanel, Tappable, Text } from '../ui';
import { SuggestionGroup, SuggestionRow } from './SuggestionRow';

interface Props {
  /** With nothing typed and nothing recent, says what can be searched for. */
  prompts: boolean;
  onPick: (search: RecentSearch) => void;
}

export function RecentSearches({ prompts, onPick }: Props): ReactElement | null {
  const text = useText().discover.search;
  const searches = recentSearches.use();
  if (searches.length === 0) {
    return prompts ? (
      <MessagePanel icon="search" title={text.promptTitle} message={text.prompt} />
    ) : null;
  }
  const clear = (
    <Tappable aria-label={text.clearRecentLabel} onPress={() => recentSearches.write([])}>
      <Text colour={colours.link}>{text.clearRecent}</Text>
    </Tappable>
  );
  return (
    <SuggestionGroup title={text.recent} action={clear}>
      {searches.map((search) => (
        <SuggestionRow
          key={`${search.name}\n${search.detail}`}
          kind="recent"
          {...search}
          onPress={() => onPick(search)}
        />
      ))}
    </SuggestionGroup>
  );
}
