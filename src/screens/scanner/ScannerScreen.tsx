import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { CardCamera } from '../../components/camera/CardCamera';
import { PrintingPickerSheet } from '../../components/PrintingPickerSheet';
import { useScanRecorder, useScanSessionSummary } from '../../hooks/scanner';
import { useWrite } from '../../hooks/useDatabaseMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoredValue } from '../../hooks/useStoredValue';
import { SCANNER_SETTINGS } from '../../services/scanner/scannerSettings';
import type { ScanItem } from '../../services/scanner/scanSessionQueries';
import { endScanSession, selectScanPrinting } from '../../services/scanner/scanSessionWrites';
import { queueUnmatchedScan } from '../../services/scanner/unmatchedScans';
import { DARK_THEME } from '../../theme/theme';
import {
  PrimaryControls,
  SecondaryControls,
  SettingSheets,
  type SettingSheetName,
} from './ScannerControls';
import { ScanReviewSheet } from './ScanReviewSheet';
import { ScanToast } from './ScanToast';
import { ScanTray } from './ScanTray';
import { UnmatchedBar, UnmatchedSheet } from './UnmatchedScans';

type SheetName = SettingSheetName | 'review' | 'unmatched';

export function ScannerScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runWrite = useWrite();
  const settings = useStoredValue(SCANNER_SETTINGS) ?? SCANNER_SETTINGS.defaultValue;
  const summary = useScanSessionSummary(settings.mode).data;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [pickerItem, setPickerItem] = useState<ScanItem | null>(null);
  const isSheetOpen = sheetName !== null || pickerItem !== null;
  const { toastItemId, ...recorder } = useScanRecorder(isSheetOpen);
  const toastItem = summary?.latestItems.find(item => item.id === toastItemId);

  function closeSheet(): void {
    setSheetName(null);
  }

  function openSearch(query?: string): void {
    closeSheet();
    navigation.navigate('Search', { query });
  }

  function finishSession(): void {
    runWrite(tx => endScanSession(tx, settings.mode));
    if (settings.mode === 'collection') {
      navigation.navigate('Tabs', { screen: 'Collection' });
    }
  }

  return (
    <ThemeProvider theme={DARK_THEME}>
      <View style={styles.screen}>
        <CardCamera
          {...recorder}
          isPaused={isSheetOpen}
          setCodeFilter={settings.setCodeFilter}
          primaryControls={<PrimaryControls settings={settings} onOpenSheet={setSheetName} />}
          secondaryControls={<SecondaryControls settings={settings} onOpenSheet={setSheetName} />}
          toast={
            toastItem && (
              <ScanToast
                item={toastItem}
                onChoosePrinting={setPickerItem}
                onReview={() => setSheetName('review')}
              />
            )
          }
          onSearch={() => openSearch()}
          onUnmatchedText={(title, frame) => {
            if (!isOnline && settings.mode === 'collection') {
              runWrite(tx => queueUnmatchedScan(tx, title, frame));
            }
          }}
        />
        <UnmatchedBar onPress={() => setSheetName('unmatched')} />
        <ScanTray
          mode={settings.mode}
          summary={summary}
          onReview={() => setSheetName('review')}
          onFinish={finishSession}
        />
      </View>
      <SettingSheets sheetName={sheetName} settings={settings} onDismiss={closeSheet} />
      <ScanReviewSheet
        isVisible={sheetName === 'review'}
        mode={settings.mode}
        onChoosePrinting={setPickerItem}
        onDismiss={closeSheet}
      />
      <UnmatchedSheet
        isVisible={sheetName === 'unmatched'}
        settings={settings}
        onSearch={openSearch}
        onDismiss={closeSheet}
      />
      {pickerItem && (
        <PrintingPickerSheet
          oracleId={pickerItem.printing.oracleId}
          selectedCardId={pickerItem.cardId}
          rankedCardIds={[...new Set([pickerItem.cardId, ...pickerItem.rankedCardIds])]}
          onSelect={({ cardId }) => runWrite(tx => selectScanPrinting(tx, pickerItem.id, cardId))}
          onDismiss={() => setPickerItem(null)}
        />
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
