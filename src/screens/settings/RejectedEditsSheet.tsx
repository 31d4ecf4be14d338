import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { dismissRejectedEdits, type RejectedEdit } from '../../services/sync/rejectedEdits';

interface RejectedEditsSheetProps {
  isVisible: boolean;
  edits: RejectedEdit[];
  onDismiss(): void;
}

export function RejectedEditsSheet({
  isVisible,
  edits,
  onDismiss,
}: RejectedEditsSheetProps): ReactElement {
  const { mutate: dismissEdits } = useDatabaseMutation(dismissRejectedEdits);
  return (
    <Sheet isVisible={isVisible} title="Changes that weren't saved" onDismiss={onDismiss}>
      <AppText color="onSurfaceVariant">
        These were undone on this phone. Everything else synced as usual.
      </AppText>
      {edits.map(({ id, description, explanation }) => (
        <View key={id}>
          <AppText variant="name">{description}</AppText>
          <AppText variant="meta">{explanation}</AppText>
        </View>
      ))}
      <Button
        label="Clear this list"
        variant="tonal"
        onPress={() =>
          dismissEdits(
            edits.map(edit => edit.id),
            { onSuccess: onDismiss },
          )
        }
      />
    </Sheet>
  );
}
