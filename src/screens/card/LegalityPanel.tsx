import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import { DECK_FORMAT_LABELS } from '../../domain/labels';
import type { Card, Legality } from '../../domain/types/catalogue';
import { DECK_FORMATS } from '../../domain/types/deck';
import { SPACING } from '../../theme/tokens';

const SANCTIONED_FORMATS = DECK_FORMATS.filter(format => format !== 'casual');

const LEGALITY_BADGES: Record<Legality, { label: string; tone: Tone }> = {
  legal: { label: 'Legal', tone: 'success' },
  not_legal: { label: 'Not legal', tone: 'neutral' },
  restricted: { label: 'Restricted', tone: 'warning' },
  banned: { label: 'Banned', tone: 'error' },
};

export function LegalityPanel({ legalities }: Pick<Card, 'legalities'>): ReactElement {
  return (
    <Panel style={styles.panel}>
      <AppText role="heading" variant="name">
        Formats
      </AppText>
      <View style={styles.grid}>
        {SANCTIONED_FORMATS.map(format => (
          <View key={format} accessible style={styles.cell}>
            <AppText variant="meta">{DECK_FORMAT_LABELS[format]}</AppText>
            <Badge {...LEGALITY_BADGES[legalities[format] ?? 'not_legal']} />
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  cell: {
    minWidth: '46%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
