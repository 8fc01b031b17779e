import { SPLIT_METHODS } from '@boat-logging/core/costs/cost';
import { describeSplit, SPLIT_LABELS } from '@boat-logging/core/costs/cost-labels';
import { getParts, type SplitCost } from '@boat-logging/core/costs/parts';
import { areSharesStale } from '@boat-logging/core/costs/shares';
import { useMemo } from 'react';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { Field, FieldMessage } from '../../ui/form/field';
import { Column } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { FormRows } from '../../ui/form/form-layout';
import { HoursSyncStatus } from './hours-sync-status';
import { PartsList } from './parts-list';
import { PeriodFields } from './period-fields';
import type { Syndicate } from './queries';
import { ShareInputs } from './share-inputs';
import { hasCurrentShares, observeSplitWeights, type SplitValues } from './split-values';

const METHOD_OPTIONS = SPLIT_METHODS.map((value) => ({ value, label: SPLIT_LABELS[value] }));

function getSharesHint(syndicate: Syndicate): string {
  if (hasCurrentShares(syndicate)) return 'A change here applies to this cost only.';
  return areSharesStale(syndicate.boat.shares, syndicate.activeMemberIds)
    ? 'The members have changed, so enter the shares again. They are kept for later costs.'
    : 'Shares that you type here are kept for later costs.';
}

interface SplitFieldProps {
  syndicate: Syndicate;
  payment: Omit<SplitCost, 'weights'>;
  value: SplitValues;
  error: string | undefined;
  onChange: (split: SplitValues) => void;
}

export function SplitField({ syndicate, payment, value, error, onChange }: SplitFieldProps) {
  const source = useMemo(() => ({ split: value, syndicate }), [value, syndicate]);
  const weights = useQuery(observeSplitWeights, source);
  const cost = weights?.length ? { ...payment, split: value.method, weights } : undefined;
  const partsList = cost && (
    <FormRows>
      <PartsList cost={cost} members={syndicate.members} />
    </FormRows>
  );

  if (value.savedWeights) {
    const period = value.method === 'hours' ? value.period : null;
    return (
      <Column gap="md">
        <Field label="Split as entered">
          <Text>{describeSplit({ split: value.method, period })}</Text>
        </Field>
        {partsList}
        <Button
          label="Change split"
          variant="secondary"
          onPress={() => onChange({ ...value, savedWeights: null })}
        />
      </Column>
    );
  }
  return (
    <Column gap="md">
      <Field label="Split">
        <SegmentedControl
          label="Split"
          options={METHOD_OPTIONS}
          value={value.method}
          onChange={(method) => onChange({ ...value, method })}
        />
      </Field>
      {value.method === 'equal' && partsList}
      {value.method === 'share' && (
        <ShareInputs
          syndicate={syndicate}
          value={value.shareTexts}
          parts={cost && getParts(cost)}
          hint={getSharesHint(syndicate)}
          error={error}
          onChange={(shareTexts) => onChange({ ...value, shareTexts })}
        />
      )}
      {value.method === 'hours' && (
        <>
          <HoursSyncStatus />
          <PeriodFields
            value={value.period}
            onChange={(period) => onChange({ ...value, period })}
          />
          {partsList}
          {weights?.length === 0 && <FieldMessage hint="Nobody logged a trip on these dates." />}
        </>
      )}
    </Column>
  );
}
