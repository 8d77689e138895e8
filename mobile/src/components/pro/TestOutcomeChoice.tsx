import type { ReactElement } from 'react';
import { TEST_OUTCOMES, useTestOutcome } from '../../device/billing/testBilling';
import { useText } from '../../i18n';
import { colours } from '../../theme';
import { ChipChoice, Panel, Text } from '../ui';

/** Local mode's stand-in for the store's payment sheet. */
export function TestOutcomeChoice(): ReactElement {
  const { title, hint, outcomes } = useText().pro.test;
  const { outcome } = useTestOutcome();
  return (
    <Panel>
      <Text bold>{title}</Text>
      <Text variant="small" colour={colours.mutedText}>
        {hint}
      </Text>
      <ChipChoice
        label={title}
        choices={TEST_OUTCOMES.map((value) => ({ value, label: outcomes[value] }))}
        value={outcome}
        onChange={(chosen) => useTestOutcome.setState({ outcome: chosen })}
      />
    </Panel>
  );
}
