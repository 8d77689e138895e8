import type { SearchableRoute } from '@running-routes/core/filters';
import type { ReactElement, ReactNode } from 'react';
import { useFigures, useText } from '../../i18n';
import { colours } from '../../theme';
import { RoutePreview } from '../map/RoutePreview';
import { Badge, Card, Fact, FactRow } from '../ui';

interface Props {
  route: SearchableRoute;
  onPress: () => void;
  selected?: boolean;
  /** From the user to the start. Without it the card names the place. */
  awayM?: number | null;
  /** A control in the top corner. */
  action?: ReactNode;
}

export function RouteCard({ route, awayM = null, ...card }: Props): ReactElement {
  const { common, discover, ratings } = useText();
  const figures = useFigures();
  const { distanceM, elevationGainM, ratingAvg, ratingCount } = route;
  const course = [
    figures.distance(distanceM),
    elevationGainM !== null && `↑\u00a0${figures.height(elevationGainM)}`,
    route.isLoop && common.loop,
  ];
  const rating = ratingCount
    ? `${figures.number(ratingAvg, 1)} (${figures.number(ratingCount)})`
    : ratings.notRated;
  const whereabouts =
    awayM === null
      ? route.placeName
      : discover.away(figures.distance(awayM, 1).replace(' ', '\u00a0'));
  const joined = (parts: unknown[]): string => parts.filter(Boolean).join(' · ');
  return (
    <Card
      kind="shared"
      compact
      title={route.title}
      picture={<RoutePreview preview={route.preview} kind="shared" size={60} />}
      {...card}
    >
      <FactRow>
        <Fact>{joined(course)}</Fact>
        {route.isSample && <Badge label={common.sample} />}
      </FactRow>
      <Fact icon={ratingCount ? 'star' : 'star-outline'} iconColour={colours.amber}>
        {joined([rating, whereabouts])}
      </Fact>
    </Card>
  );
}
