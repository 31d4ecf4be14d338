import sortBy from 'lodash-es/sortBy';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { GroupedList } from '../../components/GroupedList';
import { Screen, useBottomPadding } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import mergedNotices from './licenseNotices.json';
import { LinkRow } from './SettingsSection';

interface Notice {
  name: string;
  license: string;
  text: string;
}

/** Returns one notice for each package. The file stores a text once for all packages that share it. */
function listNotices(): Notice[] {
  const notices = mergedNotices.flatMap(({ names, license, text }) =>
    names.map(name => ({ name, license, text })),
  );
  return sortBy(notices, notice => notice.name.toLowerCase());
}

export function LicensesScreen(): ReactElement {
  const paddingBottom = useBottomPadding();
  const [notices] = useState(listNotices);
  const [selectedNotice, setSelectedNotice] = useState<Notice | null>(null);
  return (
    <Screen>
      <StackHeader title="Licences" />
      <GroupedList
        groups={[{ key: 'notices', title: 'Ninepocket is built with open source', items: notices }]}
        getItemKey={notice => notice.name}
        renderRow={notice => (
          <LinkRow
            title={notice.name}
            subtitle={notice.license}
            onPress={() => setSelectedNotice(notice)}
          />
        )}
        contentContainerStyle={{ paddingBottom }}
      />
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
