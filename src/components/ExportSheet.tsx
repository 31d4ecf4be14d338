import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import type { ProgressCallback } from '../domain/import/types';
import { useProgressTask } from '../hooks/useProgressTask';
import type { TextFile } from '../platform/device';
import type { Queryable } from '../services/database/database';
import { SPACING } from '../theme/tokens';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './OptionSheet';
import { ProgressBar } from './ProgressBar';
import { Sheet, type SheetProps } from './Sheet';

interface ExportFormProps<Format> extends Pick<SheetProps, 'onDismiss'> {
  /** The first format is preselected. */
  formats: readonly [Option<Format>, ...Option<Format>[]];
  /** Offers the clipboard beside the share sheet. */
  isCopyable?: boolean;
  createFile(db: Queryable, format: Format, onProgress: ProgressCallback): Promise<TextFile>;
}

/** The common part of the collection, deck and wanted list export sheets. */
export function ExportSheet<Format extends string>({
  isVisible,
  title,
  ...formProps
}: ExportFormProps<Format> & Pick<SheetProps, 'isVisible' | 'title'>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} isPadded={false} onDismiss={formProps.onDismiss}>
      <ExportForm {...formProps} />
    </Sheet>
  );
}

function ExportForm<Format extends string>({
  formats,
  isCopyable,
  createFile,
  onDismiss,
}: ExportFormProps<Format>): ReactElement {
  const { database } = useServices();
  const { shareSheet, copyText } = usePlatform();
  const showSnackbar = useSnackbar();
  const [selectedFormat, setSelectedFormat] = useState(formats[0].value);
  const { progress, errorMessage, runTask } = useProgressTask(
    "Couldn't export. Check that your phone has free storage.",
  );

  function exportFile(deliverFile: (file: TextFile) => Promise<void> | void): void {
    void runTask(async onProgress => {
      await deliverFile(await createFile(database.reader, selectedFormat, onProgress));
      onDismiss();
    });
  }

  function copyFile(file: TextFile): void {
    copyText(file.text);
    showSnackbar('Copied to the clipboard');
  }

  return (
    <>
      <View role="radiogroup" aria-label="Format">
        {formats.map(({ value, label, subtitle }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedFormat}
            title={label}
            subtitle={subtitle}
            leading={
              value === selectedFormat ? (
                <Icon name="radiobox-marked" color="primary" />
              ) : (
                <Icon name="radiobox-blank" color="onSurfaceVariant" />
              )
            }
            onPress={() => setSelectedFormat(value)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        {errorMessage && <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />}
        {progress !== null && <ProgressBar label="Exporting" progress={progress} />}
        <Button
          label="Share file"
          icon="export-variant"
          isDisabled={progress !== null}
          onPress={() => exportFile(file => shareSheet.shareFile(file))}
        />
        {isCopyable && (
          <Button
            label="Copy text"
            icon="content-copy"
            variant="tonal"
            isDisabled={progress !== null}
            onPress={() => exportFile(copyFile)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
