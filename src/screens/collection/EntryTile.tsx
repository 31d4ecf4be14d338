import isEqual from 'lodash-es/isEqual';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, FinishBadge } from '../../components/Badge';
import { CardImage } from '../../components/CardImage';
import { Touchable } from '../../components/Touchable';
import { formatCents, formatInteger } from '../../domain/formatting';
import { UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import { SPACING } from '../../theme/tokens';
import { CheckMark } from './CheckMark';
import {
  buildTouchableProps,
  formatEntryMetadata,
  PLACEHOLDER_PRINTING,
  type EntryItemProps,
} from './entryDisplay';

// A refetch returns new objects when tiles shift, so the props are compared by value.
export const EntryTile = memo(function EntryTile(
  props: EntryItemProps & { width: number },
): ReactElement {
  const { entry, isSelected, width } = props;
  return (
    <Touchable testID="entry-tile" style={[styles.tile, { width }]} {...buildTouchableProps(props)}>
      <CardImage card={entry.printing ?? PLACEHOLDER_PRINTING} width={width} />
      <View style={styles.line}>
        {isSelected !== undefined && <CheckMark isChecked={isSelected} size={18} />}
        <AppText variant="label" isNumeric style={styles.value}>
          {formatCents(entry.lineValueCents)}
        </AppText>
        <AppText variant="label" color="primary" isNumeric>
          ×{formatInteger(entry.quantity)}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption">{formatEntryMetadata(entry)}</AppText>
        <FinishBadge finish={entry.finish} />
        {!entry.isPrintingCertain && <Badge label={UNCERTAIN_PRINTING_LABEL} tone="warning" />}
      </View>
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  tile: { gap: 2, paddingBottom: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: 2,
    paddingHorizontal: SPACING.xs,
  },
  value: { flexGrow: 1, flexShrink: 1, paddingTop: 2 },
});
