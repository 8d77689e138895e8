import { useNavigation } from '@react-navigation/native';
import type { ReportRequest } from '@running-routes/core/contract';
import { useState, type ReactElement } from 'react';
import { useReporting } from '../../hooks/moderation';
import { failureMessage, useText } from '../../i18n';
import {
  ButtonPair,
  choicesFrom,
  Dialog,
  Field,
  IconButton,
  Notice,
  Select,
  showToast,
  SwitchRow,
} from '../ui';

function ReportDialog({
  routeId,
  onClose,
}: {
  routeId: string;
  onClose: () => void;
}): ReactElement {
  const text = useText();
  const navigation = useNavigation();
  const reporting = useReporting(routeId);
  const [report, setReport] = useState<Required<ReportRequest>>({
    reason: 'wrong',
    blockAuthor: false,
  });

  const onSuccess = (): void => {
    onClose();
    showToast({ message: text.reports.sent });
    if (report.blockAuthor) navigation.goBack();
  };

  return (
    <Dialog title={text.reports.title} onClose={onClose}>
      <Field label={text.reports.reason}>
        <Select
          label={text.reports.reason}
          choices={choicesFrom(text.reports.reasons)}
          value={report.reason}
          onChange={(reason) => setReport({ ...report, reason })}
        />
      </Field>
      <SwitchRow
        label={text.reports.block}
        hint={text.reports.blockHint}
        value={report.blockAuthor}
        onChange={(blockAuthor) => setReport({ ...report, blockAuthor })}
      />
      {reporting.error && <Notice tone="error" message={failureMessage(reporting.error, text)} />}
      <ButtonPair
        secondary={{ label: text.common.cancel, onPress: onClose }}
        primary={{
          label: text.reports.send,
          busy: reporting.isPending,
          onPress: () => reporting.mutate(report, { onSuccess }),
        }}
      />
    </Dialog>
  );
}

export function ReportButton({ routeId }: { routeId: string }): ReactElement {
  const text = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="flag-outline" label={text.reports.title} onPress={() => setOpen(true)} />
      {open && <ReportDialog routeId={routeId} onClose={() => setOpen(false)} />}
    </>
  );
}
