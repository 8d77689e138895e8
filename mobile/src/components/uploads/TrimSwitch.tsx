import { pathLengthM } from '@running-routes/core/geo';
import type { PublishedLine } from '@running-routes/core/sharing';
import type { ReactElement } from 'react';
import { useFigures, useText } from '../../i18n';
import { Notice, SwitchRow } from '../ui';

interface Props {
  line: PublishedLine;
  isTrimmed: boolean;
  onChange: (isTrimmed: boolean) => void;
}

export function TrimSwitch({ line, isTrimmed, onChange }: Props): ReactElement {
  const words = useText().uploads;
  const distance = useFigures().distance(pathLengthM(line.points));
  return (
    <>
      <SwitchRow
        label={words.hideEnds}
        hint={isTrimmed ? words.hiddenHint(distance) : words.shownHint(distance)}
        value={isTrimmed}
        onChange={onChange}
      />
      {!isTrimmed && <Notice tone="error" icon="eye" message={words.shownWarning} />}
    </>
  );
}
