import isEqual from 'lodash-es/isEqual';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, FinishBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { formatCents, formatLineQuantity } from '../../domain/formatting';
import { UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import { CheckMark } from './CheckMark';
import {
  buildTouchableProps,
  formatEntryMetadata,
  PLACEHOLDER_PRINTING,
  type EntryItemProps,
} from './entryDisplay';

// A refetch returns new objects when rows shift, so the props are compared by value.
export const EntryRow = memo(function EntryRow(props: EntryItemProps): ReactElement {
  const { entry, isSelected } = props;
  const printing = entry.printing ?? PLACEHOLDER_PRINTING;
  return (
    <PrintingRow
      testID="entry-row"
      printing={printing}
      leading={isSelected !== undefined && <CheckMark isChecked={isSelected} />}
      value={formatCents(entry.lineValueCents)}
      valueCaption={formatLineQuantity(entry.quantity, entry.unitPriceCents)}
      {...buildTouchableProps(props)}
    >
      <PrintingLine printing={printing} text={formatEntryMetadata(entry)}>
        <FinishBadge finish={entry.finish} />
        {!entry.isPrintingCertain && <Badge label={UNCERTAIN_PRINTING_LABEL} tone="warning" />}
      </PrintingLine>
      {entry.locationName !== null && (
        <View style={styles.location}>
          <Icon name="map-marker-outline" size={13} color="onSurfaceVariant" />
          <AppText variant="caption" numberOfLines={1} style={styles.locationName}>
            {entry.locationName}
          </AppText>
        </View>
      )}
    </PrintingRow>
  );
}, isEqual);

const styles = StyleSheet.create({
  location: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 1 },
  locationName: { flexShrink: 1 },
});
