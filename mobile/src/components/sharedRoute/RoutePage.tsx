import type { FullRoute } from '@running-routes/core/contract';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/account';
import { useFigures, useText, type Catalogue, type Figures } from '../../i18n';
import { colours } from '../../theme';
import { CourseMap } from '../map/CourseMap';
import { Ratings } from '../ratings/Ratings';
import { ReportButton } from '../reports/ReportButton';
import { ElevationPanel } from '../runs/ElevationPanel';
import { ExportGpxButton } from '../runs/ExportGpxButton';
import { DetailPage, Notice, Text, type Figure } from '../ui';
import { DownloadButton } from './DownloadButton';

const NO_VALUE = '–';

function headlineFigures(route: FullRoute, text: Catalogue, figures: Figures): Figure[] {
  const { distanceM, elevationGainM, ratingAvg, ratingCount } = route;
  const ascent = elevationGainM === null ? NO_VALUE : figures.height(elevationGainM);
  return [
    { value: figures.distance(distanceM), label: text.common.distance },
    { value: ascent, label: text.common.elevationGain },
    ratingCount > 0
      ? {
          value: figures.number(ratingAvg, 1),
          label: text.ratings.count(ratingCount),
          icon: 'star',
        }
      : { value: NO_VALUE, label: text.ratings.label, icon: 'star-outline' },
  ];
}

interface Props {
  route: FullRoute;
  onRate: (stars: number | null) => void;
}

export function RoutePage({ route, onRate }: Props): ReactElement {
  const text = useText();
  const figures = useFigures();
  const isOwn = useAccount().id === route.ownerId;
  const author = isOwn ? text.sharedRoute.byYou : text.runs.by(route.ownerDisplayName);
  const subtitle = [route.placeName, route.isLoop && text.common.loop, author].filter(Boolean);
  return (
    <DetailPage
      kind="shared"
      title={route.title}
      subtitle={subtitle.join(' · ')}
      figures={headlineFigures(route, text, figures)}
      actions={
        <>
          <ExportGpxButton title={route.title} points={route.points} />
          {!isOwn && <ReportButton routeId={route.id} />}
        </>
      }
      map={<CourseMap points={route.points} kind="shared" />}
      footer={<DownloadButton route={route} />}
    >
      {route.status === 'hidden' && <Notice icon="eye-off" message={text.sharedRoute.hidden} />}
      {!!route.description && <Text colour={colours.mutedText}>{route.description}</Text>}
      <Ratings route={route} onRate={onRate} />
      <ElevationPanel points={route.points} kind="shared" elevationGainM={route.elevationGainM} />
      {route.isSample && <Notice message={text.sharedRoute.sample} />}
    </DetailPage>
  );
}
