import type { Place, RouteSummary } from '@running-routes/core/contract';
import type { LatLng } from '@running-routes/core/geo';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useSuggestions } from '../../hooks/suggestions';
import { failureMessage, useText } from '../../i18n';
import type { RecentSearch } from '../../stores/discover';
import { Button, MessagePanel, Notice, Spinner } from '../ui';
import { RouteCard } from './RouteCard';
import { SuggestionGroup, SuggestionRow } from './SuggestionRow';

const FIRST_SHOWN = { places: 5, routes: 3 };

function placeSearch({ name, region, country, bbox }: Place): RecentSearch {
  const detail = [region, country !== name && country].filter(Boolean).join(', ');
  return { name, detail, bbox };
}

function routeSearch({ id, title, placeName }: RouteSummary): RecentSearch {
  return { name: title, detail: placeName ?? '', routeId: id };
}

interface Props {
  typed: string;
  near: LatLng | undefined;
  /** The keyboard's search key was pressed, so the best place is picked as soon as it is known. */
  isSubmitted: boolean;
  onPick: (search: RecentSearch) => void;
}

/** The places and routes for what is being typed. */
export function Suggestions({ typed, near, isSubmitted, onPick }: Props): ReactElement {
  const text = useText();
  const { search } = text.discover;
  const { places, routes, status, error, retry } = useSuggestions(typed, near);
  const [expanded, setExpanded] = useState<{ typed: string; group: keyof typeof FIRST_SHOWN }>();

  const submitted = isSubmitted && status === 'found' ? places[0] : undefined;
  const pickPlace = useEffectEvent((place: Place) => onPick(placeSearch(place)));
  useEffect(() => {
    if (submitted) pickPlace(submitted);
  }, [submitted]);

  const group = (name: keyof typeof FIRST_SHOWN, rows: ReactElement[]): ReactElement | null => {
    if (rows.length === 0) return null;
    const isExpanded = expanded?.typed === typed && expanded.group === name;
    const shown = isExpanded ? rows : rows.slice(0, FIRST_SHOWN[name]);
    const expand = (): void => setExpanded({ typed, group: name });
    return (
      <SuggestionGroup title={search[name]}>
        {shown}
        {shown.length < rows.length && (
          <Button variant="link" label={search.more[name]} onPress={expand} />
        )}
      </SuggestionGroup>
    );
  };
  const isEmpty = places.length + routes.length === 0;
  return (
    <>
      {status === 'offline' && <Notice icon="cloud-offline-outline" message={search.offline} />}
      {status === 'failed' && (
        <Notice
          tone="error"
          message={failureMessage(error, text)}
          action={{ label: text.common.retry, onPress: retry }}
        />
      )}
      {isEmpty && status === 'searching' && <Spinner />}
      {isEmpty && status === 'found' && (
        <MessagePanel
          icon="search"
          title={search.nothingFound(typed)}
          message={search.nothingFoundHint}
          compact
        />
      )}
      {group(
        'places',
        places.map((place) => {
          const pick = placeSearch(place);
          const key = [place.name, ...place.bbox].join();
          return <SuggestionRow key={key} kind="place" {...pick} onPress={() => onPick(pick)} />;
        }),
      )}
      {group(
        'routes',
        routes.map((route) => (
          <RouteCard key={route.id} route={route} onPress={() => onPick(routeSearch(route))} />
        )),
      )}
    </>
  );
}
