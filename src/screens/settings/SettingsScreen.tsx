import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CollectionExportSheet } from '../../components/CollectionExportSheet';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { useActiveSession, useSignOut } from '../../hooks/account';
import { useSetStoredValue, useStoredValue } from '../../hooks/useStoredValue';
import type { StackScreenProps } from '../../navigation/routes';
import { THEME_PREFERENCE, type ThemePreference } from '../../services/themePreference';
import { SPACING } from '../../theme/tokens';
import { ProfilePanel } from './ProfilePanel';
import { LinkRow, SettingsSection } from './SettingsSection';
import { SyncSection } from './SyncSection';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

/** The wording that Wizards of the Coast's Fan Content Policy prescribes. */
const FAN_CONTENT_NOTICE =
  'Ninepocket is unofficial Fan Content permitted under the Fan Content Policy. Not approved/endorsed ' +
  'by Wizards. Portions of the materials used are property of Wizards of the Coast. ' +
  '©Wizards of the Coast LLC.';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const account = useActiveSession();
  const signOut = useSignOut();
  const themePreference = useStoredValue(THEME_PREFERENCE) ?? THEME_PREFERENCE.defaultValue;
  const setThemePreference = useSetStoredValue(THEME_PREFERENCE);
  const [isExporting, setIsExporting] = useState(false);

  function openAuthenticatedScreen(name: 'ChangePassword' | 'DeleteAccount'): void {
    navigation.navigate(account?.status === 'expired' ? 'Reauthenticate' : name);
  }

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenScrollView>
        <ProfilePanel />
        <SyncSection />
        <SectionTitle title="Theme" />
        <SegmentedControl
          label="Theme"
          segments={THEME_SEGMENTS}
          value={themePreference}
          onChange={setThemePreference}
        />
        <SettingsSection title="Your cards">
          <LinkRow
            icon="archive-outline"
            title="Locations"
            onPress={() => navigation.navigate('Locations')}
          />
          <LinkRow
            icon="tray-arrow-down"
            title="Import from another app"
            onPress={() => navigation.navigate('ImportCollection')}
          />
          <LinkRow
            icon="tray-arrow-up"
            title="Export collection"
            onPress={() => setIsExporting(true)}
          />
        </SettingsSection>
        <SettingsSection title="Account">
          {account?.hasPassword && (
            <LinkRow
              icon="lock-outline"
              title="Change password"
              onPress={() => openAuthenticatedScreen('ChangePassword')}
            />
          )}
          <ListRow icon="logout" title="Sign out" onPress={signOut} />
          <LinkRow
            icon="delete-outline"
            title="Delete account and data"
            isDestructive
            onPress={() => openAuthenticatedScreen('DeleteAccount')}
          />
        </SettingsSection>
        <SettingsSection title="About">
          <LinkRow
            icon="shield-lock-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon="script-text-outline"
            title="Licences"
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
        <AppText variant="meta" style={styles.notice}>
          {FAN_CONTENT_NOTICE}
        </AppText>
      </ScreenScrollView>
      <CollectionExportSheet isVisible={isExporting} onDismiss={() => setIsExporting(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: SPACING.xl, textAlign: 'center' } });
