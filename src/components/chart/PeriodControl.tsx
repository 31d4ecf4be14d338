import type { ReactElement } from 'react';
import type { Period } from '../../domain/valuation/history';
import { SegmentedControl, type Segment } from '../SegmentedControl';

const SEGMENTS: Segment<Period>[] = [
  { value: 'week', label: '1W', accessibilityLabel: '1 week' },
  { value: 'month', label: '1M', accessibilityLabel: '1 month' },
  { value: 'year', label: '1Y', accessibilityLabel: '1 year' },
];

interface PeriodControlProps {
  value: Period;
  onChange(period: Period): void;
}

export function PeriodControl(props: PeriodControlProps): ReactElement {
  return <SegmentedControl isCompact label="Period" segments={SEGMENTS} {...props} />;
}
