import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import notices from './licenseNotices.json';
import { LinkRow, SettingsSection } from './SettingsSection';

type Notice = (typeof notices)[number];

export function LicensesScreen(): ReactElement {
  const [selectedNotice, setSelectedNotice] = useState<Notice | null>(null);
  return (
    <Screen>
      <StackHeader title="Licences" />
      <ScreenScrollView>
        <SettingsSection title="Ninepocket is built with open source">
          {notices.map(notice => (
            <LinkRow
              key={notice.name}
              title={notice.name}
              subtitle={notice.license}
              onPress={() => setSelectedNotice(notice)}
            />
          ))}
        </SettingsSection>
      </ScreenScrollView>
      <Sheet
        isVisible={selectedNotice !== null}
        title={selectedNotice?.name ?? ''}
        onDismiss={() => setSelectedNotice(null)}
      >
        <AppText variant="meta">{selectedNotice?.text}</AppText>
      </Sheet>
    </Screen>
  );
}
