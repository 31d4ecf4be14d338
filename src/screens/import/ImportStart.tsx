import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel, PanelItem } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { usePlatform } from '../../context/PlatformContext';
import { formatCount, formatTimestamp } from '../../domain/formatting';
import { useImports } from '../../hooks/import';
import type { ImportRecord } from '../../services/import/importHistory';
import { SPACING } from '../../theme/tokens';

const STEPS = [
  {
    icon: 'export-variant',
    title: 'Export a CSV file',
    subtitle:
      'From ManaBox, Moxfield, Deckbox, Dragon Shield, TCGplayer, Delver Lens, Archidekt, another app or your own spreadsheet.',
  },
  {
    icon: 'eye-check-outline',
    title: 'Check the preview',
    subtitle: 'Printings, foils, conditions, binders and prices paid come along.',
  },
  {
    icon: 'undo-variant',
    title: 'Undo it any time',
    subtitle: 'One tap takes a whole import back out.',
  },
] as const;

interface ImportStartProps {
  errorMessage: string | null;
  onChooseFile(): void;
  onUndo(record: ImportRecord): void;
}

export function ImportStart({
  errorMessage,
  onChooseFile,
  onUndo,
}: ImportStartProps): ReactElement {
  const platform = usePlatform();
  const importsQuery = useImports();
  return (
    <ScreenScrollView>
      {errorMessage && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={errorMessage}
          style={styles.error}
        />
      )}
      <Panel isPadded={false}>
        <AppText role="heading" variant="figure" style={styles.heading}>
          Bring your cards with you
        </AppText>
        {STEPS.map(step => (
          <ListRow key={step.title} {...step} />
        ))}
        <Button
          label="Choose a file"
          icon="file-upload-outline"
          onPress={onChooseFile}
          style={styles.button}
        />
      </Panel>
      <QueryView query={importsQuery} errorTitle="Couldn't load your past imports" skeleton={null}>
        {records => (
          <>
            {records.length > 0 && <SectionTitle title="Past imports on this phone" />}
            {records.map((record, index) => (
              <PanelItem
                key={record.id}
                isFirst={index === 0}
                isLast={index === records.length - 1}
              >
                <ListRow
                  title={record.fileName}
                  subtitle={`${formatCount(record.copyCount, 'card')} · ${formatTimestamp(record.importedAt, platform.getTime())}`}
                  trailing={
                    <Button
                      label="Undo"
                      accessibilityLabel={`Undo ${record.fileName}`}
                      variant="text"
                      onPress={() => onUndo(record)}
                    />
                  }
                />
              </PanelItem>
            ))}
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: SPACING.md },
  heading: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  button: { margin: SPACING.lg },
});
