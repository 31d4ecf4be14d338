import type { ReactElement } from 'react';
import { describeChange, formatChangeSize } from '../../domain/valuation/changeText';
import type { Change } from '../../domain/valuation/history';
import { AppText, type AppTextProps } from '../AppText';

interface ChangeTextProps extends Omit<AppTextProps, 'children'> {
  change: Change;
  /** Replaces the amount and percentage after the arrow. */
  text?: string;
}

/** A gain or loss, with an arrow as well as a color. */
export function ChangeText({
  change,
  text = formatChangeSize(change),
  ...textProps
}: ChangeTextProps): ReactElement {
  const isGain = change.cents > 0;
  const [arrow, color] = isGain ? (['▲', 'success'] as const) : (['▼', 'error'] as const);
  return (
    <AppText
      isNumeric
      variant="label"
      color={change.cents === 0 ? 'onSurfaceVariant' : color}
      aria-label={describeChange(change)}
      {...textProps}
    >
      {change.cents === 0 ? 'No change' : `${arrow}\u00A0${text}`}
    </AppText>
  );
}
