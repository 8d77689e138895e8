import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { routeDetailsSchema, type RouteDetails } from '@running-routes/core/contract';
import type { RoutePoint } from '@running-routes/core/geo';
import { publishLine, type SecretShift } from '@running-routes/core/sharing';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUnloadWarning } from '../../device/unloadWarning';
import { useAccount } from '../../hooks/account';
import type { RecordedRun } from '../../hooks/runs';
import { useQueueStatus, useUploadSubmission } from '../../hooks/uploads';
import { failureMessage, useText } from '../../i18n';
import { colours, space } from '../../theme';
import { CourseMap } from '../map/CourseMap';
import { Button, confirm, Footer, Notice, Text } from '../ui';
import { DetailFields } from './DetailFields';
import { TrimSwitch } from './TrimSwitch';

interface Props {
  run: RecordedRun;
  points: readonly RoutePoint[];
  shift: SecretShift;
  /** The run is uploaded, or safely in the queue. */
  onDone: () => void;
}

function useDiscardQuestion(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  const { discardTitle: title, discardMessage: message, discard: action } = useText().uploads;
  useUnloadWarning(hasUnsavedText);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirm({ title, message, action })) navigation.dispatch(data.action);
  });
}

export function UploadForm({ run, points, shift, onDone }: Props): ReactElement {
  const text = useText();
  const { displayName } = useAccount();
  const status = useQueueStatus(run.workoutHash);
  const [failed] = useState(status.state === 'failed' ? status.request : undefined);
  const [isTrimmed, setTrimmed] = useState(failed?.isTrimmed ?? true);
  const trimmed = useMemo(() => publishLine(points, shift), [points, shift]);
  const line = useMemo(
    () => (isTrimmed ? trimmed : publishLine(points, null)),
    [isTrimmed, trimmed, points],
  );

  const form = useForm<RouteDetails>({
    resolver: zodResolver(routeDetailsSchema),
    // Not the recording's own title: watches put the date, the time or the street into it.
    defaultValues: failed?.details ?? {
      title: '',
      description: '',
      placeName: '',
      isLoop: run.isLoop,
    },
  });
  const { dirtyFields, isSubmitted } = form.formState;
  const submission = useUploadSubmission(run.workoutHash);
  const submit = form.handleSubmit((details) => {
    if (!line.refusal) submission.mutate({ details, isTrimmed });
  });

  const isInQueue = status.state !== 'none' && status.state !== 'failed';
  const isDone = isInQueue && !submission.isPending;
  const hasTyped = !!(dirtyFields.title || dirtyFields.description || dirtyFields.placeName);
  useDiscardQuestion(hasTyped && !isInQueue);
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  const refusal = isSubmitted && line.refusal ? { code: line.refusal } : undefined;
  const problem = refusal ?? submission.error ?? (status.state === 'failed' && status);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.map}>
          <CourseMap
            kind="recorded"
            points={line.points}
            hiddenPoints={line.hiddenPoints}
            hiddenCircles={line.hiddenCircles}
          />
        </View>
        <View style={styles.fields}>
          <TrimSwitch line={line} isTrimmed={isTrimmed} onChange={setTrimmed} />
          {/* Always the trimmed start: the trim may be switched off and on again. */}
          <DetailFields form={form} placeAt={failed ? undefined : trimmed.points[0]} />
          <Text variant="small" colour={colours.mutedText}>
            {text.uploads.whatIsShared(displayName)}
          </Text>
        </View>
      </ScrollView>
      <Footer>
        {problem && <Notice tone="error" message={failureMessage(problem, text)} />}
        <Button
          label={submission.isPending ? text.uploads.states.uploading : text.uploads.upload}
          busy={submission.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  fields: { gap: space.gutter, padding: space.gutter },
});
