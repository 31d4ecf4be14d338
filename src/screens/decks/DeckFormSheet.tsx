import { useState, type ComponentProps, type ReactElement } from 'react';
import { DeckFormFields } from '../../components/DeckFormFields';
import { Sheet } from '../../components/Sheet';

interface DeckFormSheetProps extends Omit<
  ComponentProps<typeof DeckFormFields>,
  'onNameDirtyChange'
> {
  title: string;
  onDismiss(): void;
}

/** Edits a deck's name and format. It is visible while it is mounted. */
export function DeckFormSheet({
  title,
  onDismiss,
  ...formProps
}: DeckFormSheetProps): ReactElement {
  const [isNameDirty, setIsNameDirty] = useState(false);
  return (
    <Sheet isVisible title={title} hasUnsavedInput={isNameDirty} onDismiss={onDismiss}>
      <DeckFormFields {...formProps} onNameDirtyChange={setIsNameDirty} />
    </Sheet>
  );
}
