import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  localDateOf,
  type DownloadedRun,
  type RecordedRun,
  type Run,
} from '../../device/runStorage';
import { useFigures, useText } from '../../i18n';
import { space } from '../../theme';
import { RoutePreview } from '../map/RoutePreview';
import { Badge, Card, Fact, FactRow, Text } from '../ui';
import { UploadBadge } from '../uploads/UploadBadge';
import { FavouriteButton } from './FavouriteButton';

const PREVIEW_SIZE = 76;

function RecordingFacts({ run }: { run: RecordedRun }): ReactElement {
  const text = useText().runs;
  const figures = useFigures();
  const date = localDateOf(run);
  const day = figures.date(date, 'short');
  const pace = figures.pace(run);
  return (
    <>
      {!!run.title && (
        <Text variant="small" bold numberOfLines={1}>
          {run.title}
        </Text>
      )}
      <Fact icon="calendar-outline">
        {run.startedAt === null ? text.added(day) : `${day}, ${figures.time(date)}`}
      </Fact>
      {!!run.durationSec && (
        <FactRow>
          <Fact icon="time-outline">{figures.duration(run.durationSec)}</Fact>
          {pace && <Fact icon="speedometer-outline">{pace}</Fact>}
        </FactRow>
      )}
    </>
  );
}

function DownloadFacts({ run }: { run: DownloadedRun }): ReactElement {
  const figures = useFigures();
  return (
    <>
      <Fact icon="calendar-outline">{figures.date(localDateOf(run), 'short')}</Fact>
      <Fact>{[figures.distance(run.distanceM), run.placeName].filter(Boolean).join(' · ')}</Fact>
    </>
  );
}

interface Props {
  run: Run;
  /** In the top corner, in place of the star. */
  action?: ReactElement;
}

export const RunCard = memo(function RunCard({ run, action }: Props): ReactElement {
  const text = useText();
  const figures = useFigures();
  const navigation = useNavigation();
  return (
    <Card
      kind={run.source}
      title={run.source === 'downloaded' ? run.title : figures.distance(run.distanceM)}
      picture={<RoutePreview preview={run.preview} kind={run.source} size={PREVIEW_SIZE} />}
      action={action ?? <FavouriteButton runId={run.id} shape="bare" />}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      {run.source === 'recorded' ? <RecordingFacts run={run} /> : <DownloadFacts run={run} />}
      <View style={styles.badges}>
        <FactRow>
          <Badge label={text.runs.sources[run.source]} />
          {run.isSample && <Badge label={text.common.sample} />}
          <UploadBadge run={run} />
        </FactRow>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });
