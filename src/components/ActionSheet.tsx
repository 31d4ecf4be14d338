import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive'
> {
  onPress(): void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onDismiss'> {
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action calls `onDismiss` first, then the action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet isPadded={false} {...sheetProps}>
      {actions.map(action => (
        <ListRow
          key={action.title}
          {...action}
          onPress={() => {
            sheetProps.onDismiss();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
