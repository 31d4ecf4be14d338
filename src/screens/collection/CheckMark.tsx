import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

export function CheckMark({
  isChecked,
  size,
}: {
  isChecked: boolean;
  size?: number;
}): ReactElement {
  return isChecked ? (
    <Icon name="checkbox-marked" size={size} color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" size={size} color="onSurfaceVariant" />
  );
}
