import type { ReactElement } from 'react';
import { SegmentedControl } from './SegmentedControl';
import { CONDITION_LABELS, FINISH_LABELS } from '../domain/labels';
import type { Finish } from '../domain/types/catalogue';
import { CONDITIONS, type EntryKey } from '../domain/types/collection';

const CONDITION_SEGMENTS = CONDITIONS.map(value => ({
  value,
  label: value,
  accessibilityLabel: CONDITION_LABELS[value],
}));

interface CopyAttributeControlsProps {
  entryKey: Pick<EntryKey, 'condition' | 'finish'>;
  finishes: readonly Finish[];
  onChange(change: Partial<EntryKey>): void;
}

export function CopyAttributeControls({
  entryKey,
  finishes,
  onChange,
}: CopyAttributeControlsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Condition"
        segments={CONDITION_SEGMENTS}
        value={entryKey.condition}
        onChange={condition => onChange({ condition })}
      />
      {finishes.some(finish => finish !== entryKey.finish) && (
        <SegmentedControl
          label="Finish"
          segments={finishes.map(value => ({ value, label: FINISH_LABELS[value] }))}
          value={entryKey.finish}
          onChange={finish => onChange({ finish })}
        />
      )}
    </>
  );
}
