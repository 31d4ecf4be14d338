import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardImage } from '../../components/CardImage';
import { Icon } from '../../components/Icon';
import { ManaCost } from '../../components/symbols/ManaCost';
import { Touchable } from '../../components/Touchable';
import { formatCents, formatInteger } from '../../domain/formatting';
import type { SetPrinting } from '../../domain/sets/setPrintings';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { addWantedItem, deleteWantedItems } from '../../services/wanted/wantedWrites';
import { makeStyles } from '../../theme/makeStyles';
import { CARD_ASPECT_RATIO, SPACING } from '../../theme/tokens';

export const TILE_PADDING = 4;
const VIEW_CARD_ACTIONS = [{ name: 'longpress', label: 'View card' }];

interface SetPrintingTileProps {
  printing: SetPrinting;
  ownedQuantity: number;
  isOnWantedList: boolean;
  cardWidth: number;
}

/** An owned printing opens Card Detail. A tap on another one toggles it on the wanted list. */
export const SetPrintingTile = memo(function SetPrintingTile({
  printing,
  ownedQuantity,
  isOnWantedList,
  cardWidth,
}: SetPrintingTileProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const runEdit = useEdit();
  const { cardId, oracleId, name, collectorNumber } = printing;
  const isOwned = ownedQuantity > 0;
  const price = formatCents(printing.unitPriceCents);
  const missingStatus = isOnWantedList ? 'on your wanted list' : 'missing';

  function openCardDetail(): void {
    navigation.navigate('CardDetail', { cardId });
  }

  function toggleWantedItem(): void {
    if (isOnWantedList) {
      void runEdit(
        tx => deleteWantedItems(tx, [{ oracleId, requiredCardId: cardId }]),
        `Removed ${name} from your wanted list`,
      );
    } else {
      void runEdit(
        tx => addWantedItem(tx, { cardId, isPrintingRequired: true }),
        `Added ${name} to your wanted list`,
      );
    }
  }

  return (
    <Touchable
      aria-label={`${name}, #${collectorNumber}, ${price}, ${isOwned ? `${ownedQuantity} owned` : missingStatus}`}
      accessibilityActions={VIEW_CARD_ACTIONS}
      onAccessibilityAction={openCardDetail}
      onPress={isOwned ? openCardDetail : toggleWantedItem}
      onLongPress={openCardDetail}
      style={styles.tile}
    >
      {isOwned ? (
        <CardImage card={printing} width={cardWidth} />
      ) : (
        <CardPlaceholder
          printing={printing}
          isOnWantedList={isOnWantedList}
          cardWidth={cardWidth}
        />
      )}
      <View style={styles.caption}>
        <AppText variant="meta">
          #{collectorNumber}
          {isOwned && (
            <AppText variant="label" color="primary">
              {` ×${formatInteger(ownedQuantity)}`}
            </AppText>
          )}
        </AppText>
        <AppText variant="meta" isNumeric>
          {price}
        </AppText>
      </View>
    </Touchable>
  );
});

function CardPlaceholder({
  printing,
  isOnWantedList,
  cardWidth,
}: Omit<SetPrintingTileProps, 'ownedQuantity'>): ReactElement {
  const styles = useStyles();
  const actionColor = isOnWantedList ? 'wanted' : 'primary';
  return (
    <View
      style={[
        styles.placeholder,
        isOnWantedList && styles.wantedPlaceholder,
        { minHeight: cardWidth / CARD_ASPECT_RATIO },
      ]}
    >
      <AppText variant="label" color="onSurfaceVariant" numberOfLines={4}>
        {printing.name}
      </AppText>
      <ManaCost manaCost={printing.manaCost} size={16} />
      <View style={styles.action}>
        <Icon
          name={isOnWantedList ? 'heart' : 'heart-plus-outline'}
          size={16}
          color={actionColor}
        />
        <AppText variant="label" color={actionColor}>
          {isOnWantedList ? 'Wanted' : 'Want'}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  tile: { flex: 1, gap: 2, paddingHorizontal: TILE_PADDING, paddingBottom: 10 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  placeholder: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  wantedPlaceholder: { borderColor: colors.wanted },
  action: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: 'auto',
  },
}));
