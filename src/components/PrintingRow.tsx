import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPrintingCode } from '../domain/formatting';
import type { PrintingSummary } from '../domain/types/catalogue';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { CardImage } from './CardImage';
import { SetSymbol } from './symbols/SetSymbol';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_DESCRIPTION_WIDTH = 110;

interface PrintingLineProps {
  printing: Pick<PrintingSummary, 'setCode' | 'setIconUrl' | 'collectorNumber' | 'rarity'>;
  /** Defaults to the set code and collector number. */
  text?: string;
  /** Badges after the text. */
  children?: ReactNode;
}

/** The set symbol with a line of metadata. */
export function PrintingLine({ printing, text, children }: PrintingLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.symbolAndText}>
        <SetSymbol
          setCode={printing.setCode}
          iconUrl={printing.setIconUrl}
          rarity={printing.rarity}
        />
        <AppText variant="meta" numberOfLines={2} style={styles.lineText}>
          {text ?? formatPrintingCode(printing)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

interface PrintingRowProps extends Omit<TouchableProps, 'children'> {
  printing: PrintingSummary;
  /** Defaults to the card's name. */
  title?: string;
  /** The lines below the title. Defaults to a `PrintingLine`. */
  children?: ReactNode;
  /** Before the thumbnail: a quantity or a check mark. */
  leading?: ReactNode;
  /** The formatted figure at the trailing edge, and the line below it. */
  value?: string;
  valueCaption?: string;
  /** Controls beside the pressable area, such as an add button. */
  trailing?: ReactNode;
}

/** The standard list row of a card: thumbnail, name, metadata and value. */
export function PrintingRow({
  printing,
  title,
  children,
  leading,
  value,
  valueCaption,
  trailing,
  style,
  ...touchableProps
}: PrintingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <CardImage card={printing} width={40} />
      <View style={styles.columns}>
        <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          <AppText variant="name" numberOfLines={2}>
            {title ?? printing.name}
          </AppText>
          {children ?? <PrintingLine printing={printing} />}
        </View>
        {value !== undefined && (
          <View style={styles.values}>
            <AppText variant="name" isNumeric>
              {value}
            </AppText>
            {valueCaption !== undefined && (
              <AppText variant="meta" isNumeric>
                {valueCaption}
              </AppText>
            )}
          </View>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {touchableProps.onPress ? (
        <Touchable style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // The values wrap below the description when large text or a long figure leaves it too narrow.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  description: { flexGrow: 1, flexShrink: 1, gap: 2 },
  values: { alignItems: 'flex-end', gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  symbolAndText: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 5 },
  lineText: { flexShrink: 1 },
});
