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
    <Icon name="check-circle" size={size} color="primary" />
  ) : (
    <Icon name="checkbox-blank-circle-outline" size={size} color="onSurfaceVariant" />
  );
}
