import { pathLengthM } from '@running-routes/core/geo';
import { ALWAYS_HIDDEN_M, type PublishedLine } from '@running-routes/core/sharing';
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
  const figures = useFigures();
  const distance = figures.distance(pathLengthM(line.points));
  return (
    <>
      <SwitchRow
        label={words.hideEnds}
        hint={
          isTrimmed
            ? words.hiddenHint(figures.height(ALWAYS_HIDDEN_M), distance)
            : words.shownHint(distance)
        }
        value={isTrimmed}
        onChange={onChange}
      />
      {!isTrimmed && <Notice tone="error" icon="eye" message={words.shownWarning} />}
    </>
  );
}
