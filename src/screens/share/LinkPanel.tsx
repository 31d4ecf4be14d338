import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { QrCode } from './QrCode';

export function LinkPanel({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const { copyText, shareSheet } = usePlatform();
  const showSnackbar = useSnackbar();
  const handleError = useErrorHandler("Couldn't share the link. Copy it instead.");

  function copyLink(): void {
    copyText(url);
    showSnackbar('Link copied');
  }

  return (
    <Panel style={styles.panel}>
      <QrCode text={url} label="QR code of your binder's link" />
      <View style={styles.link}>
        <AppText selectable variant="label" style={styles.url}>
          {url}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label="Copy link"
          icon="content-copy"
          variant="tonal"
          style={styles.action}
          onPress={copyLink}
        />
        <Button
          label="Share link"
          icon="share-variant-outline"
          style={styles.action}
          onPress={() => void shareSheet.shareUrl(url).catch(handleError)}
        />
      </View>
    </Panel>
  );
}

const useStyles = makeStyles(colors => ({
  panel: { gap: SPACING.md },
  link: {
    padding: SPACING.md,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surfaceVariant,
  },
  url: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
}));
