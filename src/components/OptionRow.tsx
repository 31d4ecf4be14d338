import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** A row of a single choice, with a check mark while it is selected. */
export function OptionRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="primary" />}
      {...rowProps}
    />
  );
}
