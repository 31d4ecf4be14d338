import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { formatCents, formatInteger } from '../../domain/formatting';
import type { WantedListItem } from '../../services/wanted/wantedQueries';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';

const DELETE_THRESHOLD = 96;
const DELETE_ACTIONS = [{ name: 'delete', label: 'Remove from wanted list' }];

interface WantedRowProps {
  item: WantedListItem;
  onPress(): void;
  /** Resolves to whether the item was deleted. */
  onDelete(): Promise<boolean>;
}

function DeleteBackground({ translation }: { translation: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  // Hidden at rest, because its color would show around the row's rounded corners.
  const visibility = useAnimatedStyle(() => ({ opacity: translation.value < 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.deleteBackground, visibility]}>
      <Icon name="trash-can-outline" color="onError" />
      <AppText variant="name" color="onError">
        Remove
      </AppText>
    </Animated.View>
  );
}

export function WantedRow({ item, onPress, onDelete }: WantedRowProps): ReactElement {
  const styles = useStyles();
  const { printing, status, maxPriceCents } = item;
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function deleteOrClose(): Promise<void> {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  }

  return (
    // The key resets the swipe offset when the cell is recycled, also for an item that Undo restored.
    <ReanimatedSwipeable
      key={`${item.id} ${item.updatedAt}`}
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={(_progress, translation) => (
        <DeleteBackground translation={translation} />
      )}
      onSwipeableOpen={deleteOrClose}
      childrenContainerStyle={status === 'affordable' ? styles.affordableRow : styles.row}
    >
      <Pressable
        role="button"
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <PrintingRow
          printing={printing}
          value={formatCents(item.unitPriceCents)}
          valueCaption={maxPriceCents === null ? undefined : `Max ${formatCents(maxPriceCents)}`}
        >
          {item.requiredCardId ? (
            <PrintingLine printing={printing} />
          ) : (
            <AppText variant="meta">Any printing</AppText>
          )}
          <View style={styles.progress}>
            <AppText variant="meta" color="onSurface" isNumeric>
              Want {item.desiredQty} · Own {formatInteger(item.ownedQuantity)}
            </AppText>
            {status === 'acquired' && <Badge label="Acquired" tone="success" />}
          </View>
        </PrintingRow>
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const useStyles = makeStyles(colors => ({
  row: { backgroundColor: colors.surface },
  affordableRow: { backgroundColor: colors.successContainer },
  pressed: { backgroundColor: colors.pressed },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.error,
  },
}));
